- headword: post-scriptum
  minLevel: 1
  literalMeaning: écrit après
  child: Un petit mot ajouté à la fin d'une lettre.
  text: Ajout placé après la signature d'une lettre. S'abrège en P.-S.
  words: [post, scribo]

- headword: recto verso
  minLevel: 1
  literalMeaning: sur le feuillet à l'endroit, sur le feuillet retourné
  child: Des deux côtés de la feuille.
  text: Sur les deux faces d'une feuille de papier.
  origin: Des expressions folio recto et folio verso, qui servent à décrire les manuscrits.
  words: [rectus, verto]

- headword: illico presto
  minLevel: 1
  literalMeaning: sur-le-champ, vite
  child: Tout de suite et très vite.
  text: Immédiatement, dans la langue familière.
  origin: Tour plaisant qui joint le latin illico à l'italien presto.

- headword: homo sapiens
  minLevel: 1
  literalMeaning: homme sage
  child: Le nom que les savants donnent aux êtres humains d'aujourd'hui.
  text: Nom scientifique de l'espèce humaine actuelle.
  origin: Nom donné par le naturaliste Linné en 1758.
  words: [homo, sapiens#2]

- headword: homo erectus
  minLevel: 3
  literalMeaning: homme dressé
  child: Un homme préhistorique qui a vécu jusqu'en Asie, bien avant nous.
  text: Nom scientifique d'une espèce humaine fossile, d'abord découverte à Java.
  words: [homo, erigo]

- headword: homo habilis
  minLevel: 3
  literalMeaning: homme adroit
  child: Un des tout premiers humains, qui taillait des galets.
  text: Nom scientifique d'une espèce humaine fossile d'Afrique, associée à de très anciens outils.
  origin: Nom proposé en 1964, après les découvertes d'Olduvai, en Tanzanie.
  words: [homo, habilis]

- headword: a fortiori
  minLevel: 4
  literalMeaning: à partir d'une raison plus forte
  child: Si c'est vrai ici, c'est encore plus vrai là.
  text: À plus forte raison.
  origin: Formule de la logique médiévale.
  words: [fortis]

- headword: a contrario
  minLevel: 4
  literalMeaning: à partir du contraire
  child: Si on regarde le cas opposé.
  text: Se dit d'un raisonnement qui tire d'une hypothèse opposée une conclusion opposée. Couramment, à l'inverse.
  words: [contrarius]

- headword: a minima
  minLevel: 4
  literalMeaning: à partir de la plus petite peine
  child: En faisant le moins possible.
  text: Couramment, en s'en tenant au minimum. En droit, qualifie l'appel du ministère public qui juge une peine trop faible.
  words: [parvus]

- headword: ad libitum
  minLevel: 3
  literalMeaning: selon le bon plaisir
  child: Autant que tu veux, comme tu veux.
  text: À volonté. En musique, laisse à l'interprète le choix du mouvement ou du nombre de reprises.
  words: [ad, libet]

- headword: ad hominem
  minLevel: 4
  literalMeaning: à l'adresse de l'homme
  child: En s'en prenant à la personne plutôt qu'à ses idées.
  text: Se dit d'un argument qui oppose à l'adversaire ses propres paroles ou ses actes et, couramment, d'une attaque personnelle.
  words: [ad, homo]

- headword: ad nauseam
  minLevel: 5
  literalMeaning: jusqu'à la nausée
  child: Tellement souvent qu'on en est dégoûté.
  text: Se dit de ce qui est répété jusqu'à l'écœurement.
  words: [ad, nausea]

- headword: ad patres
  minLevel: 4
  literalMeaning: vers les pères
  child: Chez les ancêtres, c'est-à-dire chez les morts.
  text: Dans l'autre monde. Familièrement, y envoyer quelqu'un, c'est le tuer.
  origin: Tour du latin biblique.
  words: [ad, pater]

- headword: ad infinitum
  minLevel: 5
  literalMeaning: jusqu'à l'infini
  child: En recommençant encore et encore, sans fin.
  text: Se dit d'une suite ou d'une opération qui se poursuit sans limite.
  words: [ad, infinitus]

- headword: ad interim
  minLevel: 5
  literalMeaning: pour l'entre-temps
  child: En attendant le retour du vrai responsable.
  text: À titre provisoire, pendant qu'une fonction est privée de son titulaire.
  words: [ad, interim]

- headword: ad litteram
  minLevel: 5
  literalMeaning: à la lettre
  child: Mot pour mot, sans rien changer.
  text: Littéralement, en suivant exactement le texte.
  words: [ad, littera]

- headword: ad honores
  minLevel: 6
  literalMeaning: pour les honneurs
  child: Pour la gloire, sans être payé.
  text: Se dit d'un titre ou d'une fonction purement honorifique.
  words: [ad, honor]

- headword: alma mater
  minLevel: 4
  literalMeaning: mère nourricière
  child: L'université où l'on a fait ses études.
  text: Désigne l'université, en particulier celle où l'on a été formé.
  origin: Les poètes latins qualifiaient ainsi des déesses mères.
  words: [almus, mater]

- headword: annus horribilis
  minLevel: 4
  literalMeaning: année horrible
  child: Une année où tout va mal.
  text: Année marquée par une suite de malheurs.
  origin: Expression popularisée par la reine Élisabeth II en 1992.
  words: [annus, horribilis]

- headword: annus mirabilis
  minLevel: 5
  literalMeaning: année admirable
  child: Une année pleine de grandes réussites.
  text: Année exceptionnellement féconde, comme 1905 pour Einstein.
  origin: Titre d'un poème de Dryden sur l'année 1666.
  words: [annus, mirabilis]

- headword: anno Domini
  minLevel: 4
  literalMeaning: en l'an du Seigneur
  child: Après Jésus-Christ, dans une date.
  text: Indique une année de l'ère chrétienne. S'abrège en A. D., surtout en anglais.
  words: [annus, dominus]

- headword: ante meridiem
  minLevel: 3
  literalMeaning: avant midi
  child: Le matin, entre minuit et midi.
  text: Désigne les heures qui précèdent midi. L'anglais l'abrège en a.m.
  words: [ante, meridies]

- headword: post meridiem
  minLevel: 3
  literalMeaning: après midi
  child: L'après-midi ou le soir, entre midi et minuit.
  text: Désigne les heures qui suivent midi. L'anglais l'abrège en p.m.
  words: [post, meridies]

- headword: post mortem
  minLevel: 3
  literalMeaning: après la mort
  child: Une fois que la personne est morte.
  text: Se dit de ce qui a lieu après un décès, comme un examen médical ou un hommage.
  words: [post, mors]

- headword: post-partum
  minLevel: 5
  literalMeaning: après l'accouchement
  child: Les semaines qui suivent, pour la mère, la naissance d'un bébé.
  text: Période qui suit l'accouchement.
  words: [post, partus]

- headword: bis repetita placent
  minLevel: 2
  literalMeaning: les choses répétées deux fois plaisent
  child: Quand c'est bien, on aime recommencer.
  text: Se dit, souvent avec ironie et réduit à ses deux premiers mots, quand une situation se reproduit.
  origin: Formé d'après un vers d'Horace (Art poétique, 365).
  words: [bis, repeto, placeo]

- headword: de visu
  minLevel: 3
  literalMeaning: d'après la vue
  child: En le voyant de ses propres yeux.
  text: Pour l'avoir vu soi-même, et non par ouï-dire.
  words: [de, video]

- headword: ex nihilo
  minLevel: 4
  literalMeaning: à partir de rien
  child: En partant de rien du tout.
  text: Se dit de ce qui est créé de toutes pièces, sans matière ni modèle préalables.
  origin: Vocabulaire de la théologie de la création.
  words: [ex, nihil]

- headword: ex cathedra
  minLevel: 5
  literalMeaning: du haut de la chaire
  child: Sur le ton d'un maître que l'on ne contredit pas.
  text: Avec autorité, d'un ton doctoral. Se dit du pape lorsqu'il définit solennellement un point de doctrine.
  words: [ex, cathedra]

- headword: ex abrupto
  minLevel: 5
  literalMeaning: de façon abrupte
  child: Brusquement, sans prévenir.
  text: Sans préambule ni préparation.
  words: [ex, abrumpo]

- headword: ex-voto
  minLevel: 4
  literalMeaning: à la suite d'un vœu
  child: Un objet offert pour remercier un dieu ou un saint.
  text: Objet ou plaque déposé dans un sanctuaire pour accomplir un vœu ou remercier d'une grâce.
  origin: Formule des dédicaces antiques.
  words: [ex, votum]

- headword: ex-libris
  minLevel: 4
  literalMeaning: parmi les livres
  child: L'étiquette qui dit à qui appartient un livre.
  text: Inscription ou vignette qui marque un livre au nom de son propriétaire.
  words: [ex, liber#2]

- headword: extra-muros
  minLevel: 3
  literalMeaning: hors des murs
  child: En dehors de la ville.
  text: À l'extérieur de l'enceinte ou des limites d'une ville.
  words: [extra, murus]

- headword: intra-muros
  minLevel: 2
  literalMeaning: à l'intérieur des murs
  child: Dans la ville même, sans sa banlieue.
  text: À l'intérieur de l'enceinte ou des limites d'une ville.
  words: [intra, murus]

- headword: fac-similé
  minLevel: 3
  literalMeaning: fais une chose semblable
  child: Une copie exacte d'un document.
  text: Reproduction exacte d'un écrit ou d'un dessin.
  words: [facio, similis]

- headword: in fine
  minLevel: 4
  literalMeaning: à la fin
  child: Au bout du compte.
  text: Finalement. Dans une référence, renvoie aux dernières lignes d'un passage.
  words: [in, finis]

- headword: in extenso
  minLevel: 4
  literalMeaning: dans toute l'étendue
  child: En entier, sans rien couper.
  text: Intégralement, en parlant d'un texte cité ou publié.
  words: [in, extendo]

- headword: in situ
  minLevel: 4
  literalMeaning: sur l'emplacement
  child: Sur place, là où la chose se trouve.
  text: Dans son milieu ou à son emplacement d'origine. S'emploie en archéologie, en sciences et en art.
  words: [in]

- headword: in vitro
  minLevel: 3
  literalMeaning: dans le verre
  child: En laboratoire, en dehors du corps.
  text: Se dit d'une expérience ou d'une fécondation réalisée hors de l'organisme.
  words: [in, vitrum]

- headword: in vivo
  minLevel: 4
  literalMeaning: dans le vivant
  child: À l'intérieur d'un être vivant.
  text: Se dit d'une observation ou d'une expérience faite sur un organisme vivant.
  words: [in, vivus]

- headword: in utero
  minLevel: 4
  literalMeaning: dans l'utérus
  child: Dans le ventre de la mère.
  text: Se dit de ce qui concerne l'embryon ou le fœtus avant la naissance.
  words: [in, uterus]

- headword: in memoriam
  minLevel: 4
  literalMeaning: pour la mémoire
  child: En souvenir d'une personne qui est morte.
  text: Formule placée en tête d'un hommage à un défunt.
  words: [in, memoria]

- headword: in abstracto
  minLevel: 5
  literalMeaning: dans l'abstrait
  child: En théorie, sans regarder les cas réels.
  text: D'un point de vue général, sans tenir compte des circonstances.
  words: [in, abstraho]

- headword: in concreto
  minLevel: 6
  literalMeaning: dans le concret
  child: En regardant ce qui se passe vraiment dans ce cas.
  text: En tenant compte des circonstances particulières d'une situation.
  words: [in]

- headword: in-folio
  minLevel: 5
  literalMeaning: dans la feuille
  child: Un très grand livre, aux feuilles pliées une seule fois.
  text: Format où chaque feuille, pliée en deux, donne quatre pages ; livre de ce format.
  words: [in, folium]

- headword: modus operandi
  minLevel: 4
  literalMeaning: manière d'opérer
  child: La façon habituelle de s'y prendre.
  text: Manière de procéder, notamment celle qui caractérise un malfaiteur.
  words: [modus, operor]

- headword: numerus clausus
  minLevel: 4
  literalMeaning: nombre fermé
  child: Un nombre de places limité à l'avance.
  text: Limitation du nombre de personnes admises à des études ou à une profession.
  words: [numerus, claudo]

- headword: pro rata
  minLevel: 4
  literalMeaning: selon la part calculée
  child: Selon la part de chacun.
  text: En proportion. Le français en a tiré la locution « au prorata de ».
  origin: Abrègement de pro rata parte.
  words: [pro, reor]

- headword: pro forma
  minLevel: 5
  literalMeaning: pour la forme
  child: Seulement pour respecter les règles.
  text: Se dit d'un acte de pure forme, ou d'une facture provisoire établie avant la vente.
  words: [pro, forma]

- headword: pro domo
  minLevel: 5
  literalMeaning: pour sa maison
  child: Pour défendre ses propres intérêts.
  text: Se dit d'un plaidoyer que l'on fait pour sa propre cause.
  origin: Titre traditionnel du discours où Cicéron, rentré d'exil, réclame le terrain de sa maison.
  words: [pro, domus]

- headword: pro bono
  minLevel: 5
  literalMeaning: pour le bien
  child: Gratuitement, pour rendre service à tous.
  text: Se dit du travail qu'un professionnel, souvent un avocat, accomplit bénévolement.
  origin: Abrègement de pro bono publico, « pour le bien public ».
  words: [pro, bonus]

- headword: quid pro quo
  minLevel: 3
  literalMeaning: une chose à la place d'une autre
  child: Quand on prend une chose pour une autre.
  text: Méprise, d'où le français « quiproquo ». En anglais, l'expression désigne un échange de services.
  origin: Latin médiéval, employé notamment pour la substitution d'un remède à un autre.
  words: [quis, pro]

- headword: sui generis
  minLevel: 5
  literalMeaning: de son propre genre
  child: Qui ne ressemble à rien d'autre.
  text: Se dit de ce qui n'entre dans aucune catégorie connue.
  words: [suus, genus]

- headword: stricto sensu
  minLevel: 4
  literalMeaning: au sens serré
  child: Au sens le plus précis du mot.
  text: Au sens strict, sans extension.
  words: [stringo, sensus]

- headword: lato sensu
  minLevel: 5
  literalMeaning: au sens large
  child: En donnant au mot un sens très étendu.
  text: Au sens large, par opposition à stricto sensu.
  words: [sensus]

- headword: urbi et orbi
  minLevel: 3
  literalMeaning: à la Ville et au monde
  child: Partout et à tout le monde.
  text: Se dit d'une annonce faite à tous, avec éclat.
  origin: Nom de la bénédiction solennelle que le pape adresse à Rome et au monde.
  words: [urbs, orbis]

- headword: vade-mecum
  minLevel: 4
  literalMeaning: viens avec moi
  child: Un petit guide que l'on garde sur soi.
  text: Aide-mémoire ou guide pratique que l'on garde à portée de main.
  words: [vado, ego]

- headword: vade retro
  minLevel: 2
  literalMeaning: va en arrière
  child: Recule, va-t'en loin de moi !
  text: S'emploie plaisamment pour repousser une tentation ou un importun.
  origin: Parole de Jésus à Pierre dans l'Évangile de Marc.
  words: [vado, retro]

- headword: vox populi
  minLevel: 3
  literalMeaning: la voix du peuple
  child: Ce que pensent la plupart des gens.
  text: Désigne l'opinion du plus grand nombre.
  origin: Début de l'adage médiéval vox populi, vox Dei, « voix du peuple, voix de Dieu ».
  words: [vox]

- headword: vulgum pecus
  minLevel: 4
  literalMeaning: le troupeau ordinaire
  child: Les gens ordinaires, qui ne sont pas des spécialistes.
  text: Le commun des mortels, avec une nuance ironique.
  origin: Faux latin forgé en français, peut-être d'après le servum pecus d'Horace.
  words: [vulgus]

- headword: persona grata
  minLevel: 5
  literalMeaning: personne bienvenue
  child: Quelqu'un que l'on accueille volontiers.
  text: Diplomate agréé par l'État qui le reçoit ; par extension, personne bien en cour.
  words: [persona, gratus]

- headword: honoris causa
  minLevel: 4
  literalMeaning: pour l'honneur
  child: Se dit d'un diplôme offert pour honorer quelqu'un.
  text: Qualifie un doctorat décerné à une personnalité sans examen ni thèse.
  words: [honor, causa]

- headword: summa cum laude
  minLevel: 5
  literalMeaning: avec la plus haute louange
  child: Avec les plus grandes félicitations du jury.
  text: Mention la plus élevée d'un diplôme dans de nombreuses universités.
  words: [laus]

- headword: primus inter pares
  minLevel: 5
  literalMeaning: le premier entre des égaux
  child: Le chef d'un groupe où tous ont le même rang.
  text: Se dit de celui qui préside un groupe sans avoir autorité sur ses membres.
  words: [primus, inter, par]

- headword: terra incognita
  minLevel: 3
  literalMeaning: terre inconnue
  child: Un endroit que personne n'a encore exploré.
  text: Territoire inexploré ou, au figuré, domaine dont on ignore tout.
  origin: Mention des anciennes cartes de géographie.
  words: [terra, incognitus]

- headword: tabula rasa
  minLevel: 4
  literalMeaning: tablette raclée
  child: Une page toute blanche, où tout reste à écrire.
  text: Image de l'esprit avant toute expérience. Faire table rase, c'est rejeter tout l'acquis pour repartir de zéro.
  origin: Image de la tablette de cire, reprise d'Aristote par les philosophes du Moyen Âge.
  words: [tabula, rado]

- headword: lapsus linguae
  minLevel: 4
  literalMeaning: glissement de la langue
  child: Un mot dit à la place d'un autre, sans le vouloir.
  text: Erreur involontaire commise en parlant.
  words: [lapsus, lingua]

- headword: lapsus calami
  minLevel: 5
  literalMeaning: glissement du roseau à écrire
  child: Un mot écrit à la place d'un autre, sans le vouloir.
  text: Erreur involontaire commise en écrivant.
  words: [lapsus, calamus]

- headword: magnum opus
  minLevel: 5
  literalMeaning: grand ouvrage
  child: L'œuvre la plus importante d'un artiste.
  text: Œuvre maîtresse d'un auteur. Chez les alchimistes, la recherche de la pierre philosophale.
  words: [magnus, opus]

- headword: id est
  minLevel: 4
  literalMeaning: cela est
  child: C'est-à-dire.
  text: Introduit une explication ou une reformulation. S'abrège en i. e.
  words: [is, sum]

- headword: exempli gratia
  minLevel: 5
  literalMeaning: en vue de l'exemple
  child: Par exemple.
  text: Introduit un exemple. S'abrège en e. g., surtout en anglais.
  words: [exemplum, gratia]

- headword: et alii
  minLevel: 5
  literalMeaning: et les autres
  child: Et d'autres personnes que l'on ne nomme pas.
  text: Remplace, dans une bibliographie, les noms des coauteurs. S'abrège en et al.
  words: [et, alius]

- headword: opere citato
  minLevel: 6
  literalMeaning: dans l'ouvrage cité
  child: Dans le livre dont on a déjà parlé.
  text: Renvoie, dans une note, à un ouvrage déjà mentionné. S'abrège en op. cit.
  words: [opus]

- headword: per capita
  minLevel: 5
  literalMeaning: par têtes
  child: Pour chaque personne.
  text: Par habitant, dans les statistiques.
  words: [per, caput]

- headword: per se
  minLevel: 6
  literalMeaning: par soi
  child: En soi, sans tenir compte du reste.
  text: Se dit d'une chose considérée en elle-même.
  words: [per]

- headword: per os
  minLevel: 6
  literalMeaning: par la bouche
  child: En avalant le médicament.
  text: Par voie orale, dans la langue médicale.
  words: [per]

- headword: de profundis
  minLevel: 4
  literalMeaning: du fond des abîmes
  child: Une prière que l'on dit pour les morts.
  text: Prière chrétienne pour les défunts ; au figuré, cri de détresse.
  origin: Premiers mots d'un psaume dans la Vulgate.
  words: [de, profundus]

- headword: requiescat in pace
  minLevel: 3
  literalMeaning: qu'il repose en paix
  child: Le souhait de repos que l'on grave sur une tombe.
  text: Formule funéraire, abrégée en R. I. P.
  origin: Liturgie chrétienne des défunts.
  words: [requiesco, in, pax]

- headword: Pater noster
  minLevel: 3
  literalMeaning: notre Père
  child: La prière que les chrétiens adressent à Dieu comme à un père.
  text: Nom latin de la principale prière chrétienne, d'où vient le mot « patenôtre ».
  origin: Premiers mots de la prière enseignée par Jésus dans l'Évangile de Matthieu.
  words: [pater, noster]

- headword: Ave Maria
  minLevel: 3
  literalMeaning: salut, Marie
  child: Une prière à Marie, souvent chantée.
  text: Prière catholique à la Vierge, mise en musique par de nombreux compositeurs.
  origin: D'après le salut de l'ange Gabriel dans l'Évangile de Luc.

- headword: Deo gratias
  minLevel: 4
  literalMeaning: grâces à Dieu
  child: Dieu merci, c'est enfin fini !
  text: Formule de remerciement, employée familièrement pour marquer le soulagement.
  origin: Réponse des fidèles dans la liturgie latine.
  words: [deus, gratia]

- headword: habemus papam
  minLevel: 3
  literalMeaning: nous avons un pape
  child: Le nouveau pape est élu !
  text: Annonce l'élection d'un pape ; se dit plaisamment quand un choix attendu est enfin fait.
  origin: Formule prononcée au balcon de la basilique Saint-Pierre.
  words: [habeo]

- headword: fiat lux
  minLevel: 3
  literalMeaning: que la lumière soit
  child: Que tout s'éclaire !
  text: Évoque une création ou une découverte soudaine.
  origin: Parole de Dieu au début de la Genèse, dans la Vulgate.
  words: [fio, lux]

- headword: ecce homo
  minLevel: 4
  literalMeaning: voici l'homme
  child: Les mots de Pilate qui montre Jésus à la foule.
  text: Désigne, en art, une représentation du Christ couronné d'épines.
  origin: Parole de Ponce Pilate dans l'Évangile de Jean.
  words: [ecce, homo]

- headword: quo vadis
  minLevel: 3
  literalMeaning: où vas-tu
  child: Quel chemin vas-tu prendre ?
  text: Sert à s'interroger sur l'avenir d'une personne ou d'une institution.
  origin: Question de Pierre au Christ dans une légende chrétienne, devenue le titre d'un roman de Sienkiewicz.
  words: [vado]

- headword: noli me tangere
  minLevel: 5
  literalMeaning: ne me touche pas
  child: Ne pose pas la main sur moi.
  text: Désigne, en art, l'apparition du Christ ressuscité à Marie-Madeleine.
  origin: Parole de Jésus dans l'Évangile de Jean.
  words: [nolo, ego, tango]

- headword: mater dolorosa
  minLevel: 5
  literalMeaning: mère douloureuse
  child: Une mère accablée de chagrin.
  text: Représentation de Marie pleurant son fils ; par extension, femme affligée.
  origin: Début du Stabat Mater, poème religieux du XIIIe siècle.
  words: [mater]

- headword: Te Deum
  minLevel: 5
  literalMeaning: toi, Dieu
  child: Un chant solennel pour remercier Dieu.
  text: Hymne d'action de grâces, chanté autrefois après une victoire ou un sacre.
  origin: Premiers mots de l'hymne Te Deum laudamus, « Dieu, nous te louons ».
  words: [tu, deus]

- headword: dies irae
  minLevel: 5
  literalMeaning: jour de colère
  child: Un chant qui parle de la fin du monde.
  text: Poème sur le Jugement dernier, morceau célèbre des requiem de Mozart et de Verdi.
  origin: Premiers mots d'un chant médiéval de la messe des morts.
  words: [dies, ira]

- headword: agnus Dei
  minLevel: 5
  literalMeaning: agneau de Dieu
  child: Une prière qui compare Jésus à un agneau.
  text: Prière de la messe ; en art, agneau qui symbolise le Christ.
  origin: Parole de Jean-Baptiste dans l'Évangile de Jean.
  words: [agnus, deus]

- headword: minus habens
  minLevel: 5
  literalMeaning: ayant moins
  child: Une façon méprisante de dire que quelqu'un est peu intelligent.
  text: Terme injurieux pour une personne jugée sotte, souvent réduit à son premier mot.
  words: [habeo]

- headword: delirium tremens
  minLevel: 5
  literalMeaning: délire tremblant
  child: Une grave crise qui fait trembler un malade de l'alcool.
  text: Délire accompagné de tremblements, provoqué par le sevrage chez une personne dépendante de l'alcool.
  origin: Latin médical du XIXe siècle.
  words: [tremo]

- headword: quod erat demonstrandum
  minLevel: 4
  literalMeaning: ce qui était à démontrer
  child: Et voilà, c'est prouvé !
  text: Conclut une démonstration. S'abrège en Q. E. D., l'équivalent de C. Q. F. D.
  origin: Traduction de la formule grecque qui clôt les démonstrations d'Euclide.
  words: [sum, demonstro]

- headword: nolens volens
  minLevel: 5
  literalMeaning: ne voulant pas, voulant
  child: Qu'on le veuille ou non.
  text: Bon gré, mal gré.
  words: [nolo, volo]

- headword: cum grano salis
  minLevel: 5
  literalMeaning: avec un grain de sel
  child: Sans prendre cela tout à fait au sérieux.
  text: Invite à accueillir un propos avec réserve ou avec humour.
  words: [granum, sal]

- headword: ab urbe condita
  minLevel: 4
  literalMeaning: depuis la ville fondée
  child: En comptant les années depuis la naissance de Rome.
  text: Date un événement à partir de la fondation de Rome, fixée à 753 av. J.-C.
  origin: C'est aussi le titre de l'ouvrage de Tite-Live.
  words: [urbs, condo]

- headword: ad kalendas graecas
  minLevel: 3
  literalMeaning: aux calendes grecques
  child: À une date qui n'arrivera jamais.
  text: Se dit de ce qui est remis à jamais, les Grecs n'ayant pas de calendes.
  origin: Mot d'Auguste sur les mauvais payeurs, rapporté par Suétone.
  words: [ad]

- headword: Deo volente
  minLevel: 4
  literalMeaning: Dieu le voulant
  child: Si tout se passe bien.
  text: Si Dieu le veut ; accompagne l'annonce d'un projet dont on ne maîtrise pas l'issue.
  words: [deus, volo]

- headword: aqua simplex
  minLevel: 4
  literalMeaning: eau simple
  child: De l'eau, tout simplement.
  text: Désigne plaisamment l'eau ordinaire, à la manière d'une ancienne ordonnance.
  words: [aqua, simplex]

- headword: in silico
  minLevel: 6
  literalMeaning: dans le silicium
  child: En faisant l'expérience sur un ordinateur.
  text: Se dit d'une recherche menée par simulation informatique.
  origin: Faux latin du XXe siècle, formé sur le modèle d'in vitro.
  words: [in]
