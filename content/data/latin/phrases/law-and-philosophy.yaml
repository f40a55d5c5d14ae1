- headword: habeas corpus
  minLevel: 4
  literalMeaning: que tu aies le corps
  child: Personne ne peut rester en prison sans voir un juge.
  text: Garantie contre la détention arbitraire, qui oblige à présenter le détenu à un juge.
  origin: Premiers mots d'un ordre judiciaire anglais, renforcé par une loi de 1679.
  words: [habeo, corpus]

- headword: de jure
  minLevel: 4
  literalMeaning: d'après le droit
  child: Selon ce que dit la loi.
  text: En vertu du droit, par opposition à de facto.
  words: [de, jus]

- headword: in dubio pro reo
  minLevel: 4
  literalMeaning: dans le doute, pour l'accusé
  child: Si l'on n'est pas sûr, on ne condamne pas.
  text: Principe selon lequel le doute profite à l'accusé.
  words: [dubius, pro, reus]

- headword: non bis in idem
  minLevel: 5
  literalMeaning: pas deux fois pour la même chose
  child: On n'est pas jugé deux fois pour la même faute.
  text: Principe qui interdit de nouvelles poursuites pour des faits déjà jugés.
  words: [non, bis, idem]

- headword: nulla poena sine lege
  minLevel: 5
  literalMeaning: pas de peine sans loi
  child: On ne peut punir que si une règle l'a prévu.
  text: Principe de légalité, qui exige qu'une peine soit fixée par un texte antérieur aux faits.
  origin: Formulé par le juriste Feuerbach au début du XIXe siècle.
  words: [nullus, poena, sine, lex]

- headword: nemo censetur ignorare legem
  minLevel: 4
  literalMeaning: nul n'est censé ignorer la loi
  child: Dire qu'on ne connaissait pas la règle n'est pas une excuse.
  text: On ne peut échapper à une loi en prétendant ne pas la connaître.
  words: [nemo, censeo, ignoro, lex]

- headword: pacta sunt servanda
  minLevel: 5
  literalMeaning: les accords doivent être respectés
  child: Quand on a signé, on tient sa promesse.
  text: Principe de la force obligatoire des contrats et des traités.
  words: [pactum, servo]

- headword: in flagrante delicto
  minLevel: 4
  literalMeaning: pendant que le délit brûle encore
  child: Juste au moment où l'on fait la bêtise.
  text: Sur le fait, en flagrant délit.
  words: [in, flagro, delictum]

- headword: in absentia
  minLevel: 5
  literalMeaning: en l'absence
  child: Sans que la personne soit là.
  text: Se dit d'un jugement rendu en l'absence de l'intéressé, ou d'une métaphore dont le comparé n'est pas exprimé.
  words: [in, absentia]

- headword: audi alteram partem
  minLevel: 5
  literalMeaning: écoute l'autre partie
  child: Écoute les deux côtés avant de décider.
  text: Principe selon lequel nul ne doit être jugé sans avoir pu se défendre.
  words: [audio, alter, pars]

- headword: testis unus, testis nullus
  minLevel: 5
  literalMeaning: un seul témoin, aucun témoin
  child: Une seule personne ne suffit pas à prouver une histoire.
  text: Ancienne règle de preuve, reprise par les historiens, qui exige de recouper un témoignage.
  words: [unus, nullus]

- headword: jus soli
  minLevel: 4
  literalMeaning: droit du sol
  child: On a la nationalité du pays où l'on est né.
  text: Attribution de la nationalité d'après le lieu de naissance.
  words: [jus]

- headword: jus sanguinis
  minLevel: 4
  literalMeaning: droit du sang
  child: On a la même nationalité que ses parents.
  text: Attribution de la nationalité d'après la filiation.
  words: [jus, sanguis]

- headword: jus gentium
  minLevel: 6
  literalMeaning: droit des nations
  child: Les règles communes à tous les peuples.
  text: À Rome, droit applicable aussi aux étrangers ; plus tard, droit international.
  words: [jus, gens]

- headword: res nullius
  minLevel: 6
  literalMeaning: chose de personne
  child: Un objet qui n'a pas de propriétaire.
  text: Bien sans maître, que l'on peut s'approprier, comme le gibier.
  origin: Notion du droit romain.
  words: [res, nullus]

- headword: terra nullius
  minLevel: 5
  literalMeaning: terre de personne
  child: Un territoire qui n'appartient à aucun pays.
  text: Territoire tenu pour sans maître. La notion a servi à justifier la colonisation de terres habitées.
  words: [terra, nullus]

- headword: res judicata
  minLevel: 6
  literalMeaning: chose jugée
  child: Une affaire sur laquelle le juge a déjà décidé.
  text: Ce qu'un jugement a tranché et qui ne peut être rejugé entre les mêmes parties.
  words: [res, judico]

- headword: prima facie
  minLevel: 6
  literalMeaning: au premier aspect
  child: D'après ce que l'on voit tout d'abord.
  text: Se dit de ce qui paraît établi avant un examen approfondi.
  words: [primus, facies]

- headword: bona fide
  minLevel: 5
  literalMeaning: de bonne foi
  child: Honnêtement, sans vouloir tromper.
  text: Avec sincérité, dans la conviction d'agir selon le droit.
  words: [bonus]

- headword: intuitu personae
  minLevel: 6
  literalMeaning: en considération de la personne
  child: Parce que c'est toi, et pas un autre.
  text: Se dit d'un contrat conclu en raison des qualités propres du partenaire.
  words: [persona]

- headword: erga omnes
  minLevel: 6
  literalMeaning: à l'égard de tous
  child: Qui vaut pour tout le monde.
  text: Se dit d'un droit ou d'une décision qui s'impose à tous, et non aux seules parties.
  words: [erga, omnis]

- headword: ab intestat
  minLevel: 6
  literalMeaning: de celui qui n'a pas fait de testament
  child: Quand quelqu'un meurt sans avoir choisi ses héritiers.
  text: Se dit d'une succession réglée par la loi, faute de testament.
  origin: Forme francisée du latin juridique ab intestato.
  words: [intestatus]

- headword: ad valorem
  minLevel: 6
  literalMeaning: selon la valeur
  child: Calculé d'après le prix de la marchandise.
  text: Se dit d'une taxe proportionnelle à la valeur d'un bien.
  words: [ad]

- headword: pretium doloris
  minLevel: 6
  literalMeaning: le prix de la douleur
  child: L'argent donné à une victime parce qu'elle a souffert.
  text: Indemnité qui répare les souffrances endurées.
  words: [pretium, dolor]

- headword: caveat emptor
  minLevel: 6
  literalMeaning: que l'acheteur prenne garde
  child: Vérifie bien avant d'acheter.
  text: Principe qui laisse à l'acheteur le soin de contrôler la marchandise.
  words: [caveo, emptor]

- headword: nemo judex in causa sua
  minLevel: 6
  literalMeaning: nul n'est juge dans sa propre cause
  child: On ne peut pas être à la fois joueur et arbitre.
  text: Principe d'impartialité, qui interdit d'être juge et partie.
  words: [nemo, judex, causa, suus]

- headword: nemo auditur propriam turpitudinem allegans
  minLevel: 7
  literalMeaning: nul n'est entendu s'il invoque sa propre honte
  child: On ne peut pas profiter de sa propre faute.
  text: Adage qui empêche de fonder une demande en justice sur sa propre immoralité.
  words: [nemo, audio, proprius, turpitudo]

- headword: actori incumbit probatio
  minLevel: 6
  literalMeaning: la preuve incombe au demandeur
  child: C'est à celui qui réclame de prouver ce qu'il dit.
  text: Règle qui attribue la charge de la preuve à celui qui engage le procès.
  words: [actor, incumbo, probatio]

- headword: de minimis non curat praetor
  minLevel: 6
  literalMeaning: le préteur ne s'occupe pas des très petites choses
  child: On ne dérange pas le juge pour un rien.
  text: La justice, ou un responsable, n'a pas à traiter les affaires insignifiantes.
  words: [curo, praetor]

- headword: ad impossibilia nemo tenetur
  minLevel: 4
  literalMeaning: à l'impossible nul n'est tenu
  child: On ne peut pas t'obliger à faire ce qui est infaisable.
  text: Une obligation cesse lorsqu'elle ne peut être exécutée.
  words: [nemo, teneo]

- headword: qui tacet consentire videtur
  minLevel: 4
  literalMeaning: qui se tait semble consentir
  child: Si tu ne protestes pas, on peut croire que tu es d'accord.
  text: Équivaut à « qui ne dit mot consent ». En droit français, le silence ne vaut pourtant pas acceptation, en principe.
  origin: Règle du droit canonique médiéval.
  words: [taceo, consentio, video]

- headword: ubi societas, ibi jus
  minLevel: 6
  literalMeaning: où il y a une société, il y a du droit
  child: Dès qu'on vit ensemble, il faut des règles.
  text: Tout groupe humain produit des règles juridiques.
  words: [ubi, societas, ibi, jus]

- headword: suum cuique
  minLevel: 5
  literalMeaning: à chacun le sien
  child: Chacun doit recevoir ce qui lui revient.
  text: Résume la définition classique de la justice.
  origin: Formule de Cicéron et du juriste Ulpien.
  words: [suus, quisque]

- headword: fiat justitia, pereat mundus
  minLevel: 6
  literalMeaning: que justice soit faite, le monde dût-il périr
  child: Il faut être juste, quoi qu'il en coûte.
  text: Exige la justice sans égard aux conséquences.
  origin: Devise attribuée à l'empereur Ferdinand Ier, commentée par Kant.
  words: [fio, justitia, pereo]

- headword: cujus regio, ejus religio
  minLevel: 5
  literalMeaning: à qui le pays, à lui la religion
  child: Les habitants doivent avoir la religion de leur prince.
  text: Principe qui laisse au souverain le choix de la confession de ses sujets.
  origin: Formule qui résume la paix d'Augsbourg, conclue en 1555.
  words: [regio, religio]

- headword: rebus sic stantibus
  minLevel: 7
  literalMeaning: les choses restant ainsi
  child: Tant que la situation ne change pas.
  text: Clause selon laquelle un engagement ne vaut que si les circonstances essentielles demeurent.
  words: [res, sic, sto]

- headword: contra legem
  minLevel: 6
  literalMeaning: contre la loi
  child: À l'opposé de ce que dit la règle.
  text: Se dit d'une coutume ou d'une interprétation contraire au texte de la loi.
  words: [lex]

- headword: in solidum
  minLevel: 7
  literalMeaning: pour le tout
  child: Chacun peut avoir à payer toute la somme.
  text: Se dit d'une obligation dont chacun des responsables répond en entier.
  words: [in, solidus]

- headword: affectio societatis
  minLevel: 7
  literalMeaning: l'attachement à la société
  child: L'envie de mener une entreprise ensemble.
  text: Volonté des associés de collaborer sur un pied d'égalité à une entreprise commune.
  words: [societas]

- headword: corpus delicti
  minLevel: 6
  literalMeaning: le corps du délit
  child: Ce qui prouve qu'une faute a vraiment été commise.
  text: Ensemble des éléments matériels qui établissent une infraction.
  words: [corpus, delictum]

- headword: lex talionis
  minLevel: 5
  literalMeaning: loi du talion
  child: La règle qui rend au coupable le mal qu'il a fait.
  text: Règle qui inflige une peine identique au dommage causé.
  origin: Le talion figure dans la loi des Douze Tables.
  words: [lex, talio]

- headword: motu proprio
  minLevel: 5
  literalMeaning: de son propre mouvement
  child: De soi-même, sans que personne l'ait demandé.
  text: Spontanément. Désigne aussi un acte que le pape prend de sa propre initiative.
  words: [proprius]

- headword: nihil obstat
  minLevel: 5
  literalMeaning: rien ne s'y oppose
  child: C'est permis, on peut continuer.
  text: Avis favorable donné avant une publication ou une décision.
  origin: Formule des censeurs de l'Église catholique.
  words: [nihil, obsto]

- headword: ex officio
  minLevel: 6
  literalMeaning: en vertu de la fonction
  child: Automatiquement, grâce au poste que l'on occupe.
  text: Se dit d'un droit ou d'un siège attaché à une charge.
  words: [ex, officium]

- headword: ex ante
  minLevel: 6
  literalMeaning: à partir d'avant
  child: En calculant avant que les choses arrivent.
  text: Se dit, en économie, d'une grandeur prévue ou d'une évaluation préalable.
  words: [ex, ante]

- headword: ex post
  minLevel: 6
  literalMeaning: à partir d'après
  child: En mesurant une fois que tout est fini.
  text: Se dit, en économie, d'une grandeur constatée ou d'une évaluation faite après coup.
  words: [ex, post]

- headword: ceteris paribus
  minLevel: 5
  literalMeaning: les autres choses étant égales
  child: Si rien d'autre ne change.
  text: Hypothèse qui isole l'effet d'un facteur en supposant les autres constants.
  words: [ceterus, par]

- headword: pro rata temporis
  minLevel: 6
  literalMeaning: en proportion du temps
  child: On paie seulement pour la durée utilisée.
  text: Se dit d'une somme calculée d'après le temps écoulé.
  words: [pro, tempus]

- headword: reductio ad absurdum
  minLevel: 5
  literalMeaning: réduction à l'absurde
  child: Montrer qu'une idée est fausse, car elle mène à une chose impossible.
  text: Raisonnement qui réfute une thèse en en tirant une contradiction.
  words: [ad, absurdus]

- headword: petitio principii
  minLevel: 6
  literalMeaning: demande du point de départ
  child: Faire comme si l'on avait déjà prouvé ce qu'on doit prouver.
  text: Faute de raisonnement qui suppose vraie la conclusion à démontrer.
  origin: Traduction d'une expression d'Aristote.
  words: [petitio, principium]

- headword: post hoc, ergo propter hoc
  minLevel: 5
  literalMeaning: après cela, donc à cause de cela
  child: Croire qu'une chose en cause une autre parce qu'elle arrive avant.
  text: Sophisme qui prend une simple succession pour un lien de cause à effet.
  words: [post, ergo, propter]

- headword: non sequitur
  minLevel: 6
  literalMeaning: cela ne suit pas
  child: Cette conclusion n'a rien à voir avec ce qui précède.
  text: Raisonnement dont la conclusion ne découle pas des prémisses.
  words: [non, sequor]

- headword: tertium non datur
  minLevel: 6
  literalMeaning: une troisième possibilité n'est pas donnée
  child: C'est vrai ou c'est faux, sans autre choix.
  text: Principe du tiers exclu, selon lequel une proposition ou sa négation est vraie.
  words: [tertius, do]

- headword: modus ponens
  minLevel: 6
  literalMeaning: le mode qui pose
  child: S'il pleut, le sol est mouillé ; il pleut, donc il est mouillé.
  text: Règle logique qui, de « si A, alors B » et de A, conclut B.
  words: [modus, pono]

- headword: modus tollens
  minLevel: 7
  literalMeaning: le mode qui enlève
  child: S'il pleuvait, le sol serait mouillé ; il est sec, donc il ne pleut pas.
  text: Règle logique qui, de « si A, alors B » et de la fausseté de B, conclut à la fausseté de A.
  words: [modus, tollo]

- headword: magister dixit
  minLevel: 4
  literalMeaning: le maître l'a dit
  child: C'est vrai parce que le chef le dit, et on ne discute pas.
  text: Raille l'argument d'autorité.
  origin: Formule associée aux disciples de Pythagore, puis aux lecteurs d'Aristote.
  words: [magister]

- headword: ad personam
  minLevel: 5
  literalMeaning: à l'adresse de la personne
  child: En insultant l'autre au lieu de lui répondre.
  text: Se dit d'une attaque blessante étrangère au débat, ou d'un avantage accordé à titre personnel.
  origin: Schopenhauer distingue cette attaque de l'argument ad hominem.
  words: [ad, persona]

- headword: ad rem
  minLevel: 6
  literalMeaning: à la chose
  child: En répondant exactement à la question.
  text: Se dit d'un argument qui porte sur le fond du sujet.
  words: [ad, res]

- headword: amor fati
  minLevel: 5
  literalMeaning: l'amour du destin
  child: Aimer sa vie comme elle est, même quand elle est dure.
  text: Acceptation joyeuse de tout ce qui arrive.
  origin: Formule de Nietzsche.
  words: [amor, fatum]

- headword: Deus sive Natura
  minLevel: 6
  literalMeaning: Dieu, c'est-à-dire la Nature
  child: Dieu et la nature sont une seule et même chose.
  text: Résume une philosophie qui refuse de placer Dieu hors du monde.
  origin: Spinoza, dans l'Éthique.
  words: [deus, sive, natura]

- headword: esse est percipi
  minLevel: 6
  literalMeaning: être, c'est être perçu
  child: Les choses existent parce que quelqu'un les voit ou les sent.
  text: Thèse selon laquelle les objets n'existent pas hors d'un esprit qui les perçoit.
  origin: Formule du philosophe Berkeley.
  words: [sum, percipio]

- headword: bellum omnium contra omnes
  minLevel: 5
  literalMeaning: la guerre de tous contre tous
  child: Sans lois, tout le monde se battrait.
  text: Décrit la condition des hommes en l'absence d'un pouvoir commun.
  origin: Hobbes, à propos de l'état de nature.
  words: [bellum, omnis]

- headword: credo quia absurdum
  minLevel: 6
  literalMeaning: je crois parce que c'est absurde
  child: J'y crois, même si cela ne peut pas s'expliquer.
  text: Résume une foi qui se passe de la raison ou la défie.
  origin: Déformation d'une phrase de Tertullien.
  words: [credo, quia, absurdus]

- headword: ex nihilo nihil fit
  minLevel: 5
  literalMeaning: rien ne naît de rien
  child: Tout vient forcément de quelque chose.
  text: Principe selon lequel rien ne se produit sans matière ni cause.
  origin: Résume une thèse exposée par Lucrèce.
  words: [ex, nihil, fio]

- headword: larvatus prodeo
  minLevel: 6
  literalMeaning: je m'avance masqué
  child: Je cache ce que je pense vraiment.
  text: Devise de celui qui dissimule ses intentions par prudence.
  origin: Note de jeunesse de Descartes.
  words: [prodeo]

- headword: causa sui
  minLevel: 7
  literalMeaning: cause de soi
  child: Ce qui existe sans avoir été produit par autre chose.
  text: Se dit d'un être qui ne tient son existence que de lui-même.
  origin: Notion définie au début de l'Éthique de Spinoza.
  words: [causa]

- headword: sub specie aeternitatis
  minLevel: 6
  literalMeaning: sous l'aspect de l'éternité
  child: En regardant les choses comme si le temps ne comptait pas.
  text: D'un point de vue universel, détaché des circonstances.
  origin: Spinoza, dans l'Éthique.
  words: [sub, species, aeternitas]

- headword: homo faber
  minLevel: 5
  literalMeaning: l'homme artisan
  child: L'être humain, qui sait fabriquer des outils.
  text: Définit l'homme par son intelligence technique.
  origin: Notion développée par Bergson dans L'Évolution créatrice.
  words: [homo, faber]

- headword: homo oeconomicus
  minLevel: 5
  literalMeaning: l'homme économique
  child: Un personnage imaginaire qui calcule toujours son intérêt.
  text: Modèle théorique d'un individu rationnel qui cherche le plus grand avantage.
  words: [homo]

- headword: captatio benevolentiae
  minLevel: 4
  literalMeaning: recherche de la bienveillance
  child: Commencer un discours en se rendant sympathique.
  text: Procédé par lequel un orateur gagne d'emblée la faveur de son public.
  origin: Terme de rhétorique.
  words: [captatio, benevolentia]

- headword: taedium vitae
  minLevel: 6
  literalMeaning: le dégoût de la vie
  child: Une grande tristesse qui enlève l'envie de tout.
  text: Lassitude profonde de l'existence.
  words: [taedium, vita]

- headword: locus amoenus
  minLevel: 5
  literalMeaning: lieu agréable
  child: Un joli coin d'herbe, avec de l'ombre et un ruisseau.
  text: Paysage idéal, lieu commun de la poésie depuis l'Antiquité.
  words: [locus, amoenus]

- headword: genius loci
  minLevel: 5
  literalMeaning: le génie du lieu
  child: Ce qui rend un endroit différent de tous les autres.
  text: Atmosphère propre à un lieu.
  origin: Nom de la divinité protectrice d'un lieu, chez les Romains.
  words: [genius, locus]

- headword: horror vacui
  minLevel: 6
  literalMeaning: l'horreur du vide
  child: Le besoin de remplir tout l'espace d'un dessin.
  text: En art, tendance à couvrir d'ornements toute la surface disponible.
  words: [horror, vacuus]

- headword: terminus a quo
  minLevel: 6
  literalMeaning: la limite à partir de laquelle
  child: La date la plus ancienne possible.
  text: Point de départ d'un délai, ou date avant laquelle un fait n'a pu se produire.
  words: [terminus]

- headword: terminus ad quem
  minLevel: 6
  literalMeaning: la limite jusqu'à laquelle
  child: La date la plus récente possible.
  text: Terme d'un délai, ou date après laquelle un fait n'a pu se produire.
  words: [terminus, ad]

- headword: editio princeps
  minLevel: 6
  literalMeaning: édition première
  child: La toute première fois qu'un vieux texte est imprimé.
  text: Première édition imprimée d'une œuvre jusque-là manuscrite.
  words: [editio]

- headword: lectio difficilior
  minLevel: 7
  literalMeaning: la leçon plus difficile
  child: Entre deux copies, le mot le plus rare est souvent le bon.
  text: Principe d'édition qui préfère la variante la moins banale, les copistes tendant à simplifier.
  words: [lectio, difficilis]

- headword: ad usum Delphini
  minLevel: 6
  literalMeaning: à l'usage du Dauphin
  child: Dont on a retiré les passages qui ne sont pas pour les enfants.
  text: Se dit d'un texte expurgé ou arrangé.
  origin: Mention des éditions de classiques préparées pour le fils de Louis XIV.
  words: [ad, usus]

- headword: ne varietur
  minLevel: 6
  literalMeaning: pour que rien ne soit changé
  child: Dans sa version définitive.
  text: Se dit d'une édition définitive, ou d'un acte paraphé pour empêcher toute retouche.
  words: [vario]

- headword: dramatis personae
  minLevel: 5
  literalMeaning: les personnages de la pièce
  child: La liste des rôles d'une pièce de théâtre.
  text: Liste des personnages en tête d'une pièce ; par extension, acteurs d'une affaire.
  words: [persona]

- headword: ab initio
  minLevel: 5
  literalMeaning: depuis le commencement
  child: Dès le départ.
  text: Dès l'origine, ou en reprenant tout depuis le début.
  words: [initium]

- headword: ab irato
  minLevel: 6
  literalMeaning: de la part d'un homme en colère
  child: Sous le coup de la colère.
  text: Se dit d'une décision ou d'un acte inspiré par l'emportement.
  words: [iratus]

- headword: ab imo pectore
  minLevel: 5
  literalMeaning: du fond de la poitrine
  child: Du fond du cœur.
  text: Avec une entière sincérité.
  origin: Tour de la poésie latine.
  words: [pectus]

- headword: de novo
  minLevel: 6
  literalMeaning: à nouveau
  child: En repartant de zéro.
  text: Se dit de ce qui est refait entièrement ou, en génétique, d'une mutation non héritée.
  words: [de, novus]

- headword: ex professo
  minLevel: 6
  literalMeaning: ouvertement
  child: En vrai connaisseur du sujet.
  text: En traitant une question à fond, avec compétence.
  words: [ex, profiteor]

- headword: in articulo mortis
  minLevel: 5
  literalMeaning: à l'article de la mort
  child: Juste avant de mourir.
  text: Dans les tout derniers instants de la vie.
  words: [articulus, mors]

- headword: sub rosa
  minLevel: 6
  literalMeaning: sous la rose
  child: En secret, entre nous.
  text: Sous le sceau de la confidence, la rose étant un symbole du silence.
  words: [sub, rosa]

- headword: inter nos
  minLevel: 4
  literalMeaning: entre nous
  child: Cela reste entre toi et moi.
  text: Introduit une confidence.
  words: [inter, nos]

- headword: non possumus
  minLevel: 6
  literalMeaning: nous ne pouvons pas
  child: Nous refusons, et nous ne changerons pas d'avis.
  text: Refus catégorique, opposé au nom d'un principe.
  origin: Réponse de Pierre et de Jean dans les Actes des Apôtres.
  words: [non, possum]

- headword: non liquet
  minLevel: 7
  literalMeaning: ce n'est pas clair
  child: On n'en sait pas assez pour décider.
  text: Constate qu'une question ne peut être tranchée.
  origin: Formule par laquelle un juge romain déclarait ne pouvoir se prononcer.
  words: [non]

- headword: statu quo ante
  minLevel: 5
  literalMeaning: dans l'état où les choses étaient avant
  child: Comme c'était avant.
  text: Situation antérieure à un conflit ou à un changement, que l'on rétablit.
  origin: De la formule diplomatique in statu quo ante bellum.
  words: [status, ante]
