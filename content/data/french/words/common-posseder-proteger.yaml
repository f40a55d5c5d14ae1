- headword: posséder
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Avoir une chose à soi, comme un vélo ou une maison.
    2: Avoir quelque chose qui nous appartient.
    3: Avoir un bien à sa disposition, en être le maître.
    4: Avoir à soi de façon durable, avec une idée de richesse ou de maîtrise.
    5: Disposer d'un bien et, au figuré, d'une qualité ou d'un savoir. Plus fort qu'« avoir », il exclut le caractère provisoire que peut avoir « détenir ».
    6: En droit des biens, exercer sur une chose un pouvoir de fait en se comportant comme son propriétaire, qu'on le soit ou non ; la prescription peut en résulter.
    7: D'abord occuper une terre, en latin, puis être maître de tout bien, le verbe a reçu de la langue chrétienne l'emploi où un démon s'empare d'une âme.
  childExample: Quand je serai grande, je voudrais posséder un cheval rien qu'à moi.
  example: Ce collectionneur se flatte de posséder trois toiles de maître.
  otherSenses:
    - { minLevel: 2, text: "Avoir une qualité ou une caractéristique." }
    - { minLevel: 4, text: "Connaître à fond une langue, un art ou un sujet." }
  plainEtymology: Vient d'un mot latin qui veut dire « être installé en maître ».
  etymology: Du latin possidere, « occuper, avoir en sa possession », composé de sedere, « être assis ».
  etymons: [{ dictId: latin, headword: possidere, meaning: posséder }, { dictId: latin, headword: sedere, meaning: être assis }]
  synonyms: [avoir, détenir]
  family: [possession, possesseur, possessif, déposséder]

- headword: possible
  partOfSpeech: adjective
  minLevel: 1
  levels:
    1: Que l'on peut vraiment faire, comme sauter par-dessus une petite flaque.
    2: Qui peut se faire ou qui peut arriver.
    3: Qui peut exister, se produire ou être réalisé.
    4: Que rien n'empêche ni n'exclut, sans que l'on puisse pour autant y compter.
    5: Réalisable ou simplement éventuel. N'évalue pas les chances, au contraire de « probable », ni la vraisemblance, au contraire de « plausible ».
    6: En logique modale, se dit d'une proposition dont la négation n'est pas nécessaire, c'est-à-dire vraie dans au moins un monde accessible.
    7: Formé en latin pour rendre δυνατός, le terme qualifie ce qui peut être ; Leibniz le définit par la non-contradiction, Bergson y voit un mirage rétrospectif du réel.
  childExample: Être à deux endroits en même temps, ce n'est pas possible !
  example: Merci de nous répondre le plus tôt possible.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 2, text: "Tout ce que l'on est capable de faire." }
  plainEtymology: Vient du verbe latin qui veut dire « pouvoir ».
  etymology: Du latin possibilis, « qui peut être », dérivé de posse, « pouvoir ».
  etymons: [{ dictId: latin, headword: possibilis, meaning: possible }, { dictId: latin, headword: posse, meaning: pouvoir }]
  synonyms: [faisable, réalisable, envisageable]
  family: [possibilité, impossible, impossibilité]

- headword: poste
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 📮
  levels:
    1: Endroit où l'on va acheter des timbres et envoyer des lettres.
    2: Service qui transporte et distribue les lettres et les colis.
    3: Organisme chargé de collecter, d'acheminer et de distribuer le courrier ; chacun de ses bureaux.
    4: Service du courrier, dont le bureau incarne souvent la présence publique dans un village.
    5: Institution qui achemine les envois et, par métonymie, son local. Elle se distingue du courrier, qui désigne aujourd'hui les lettres elles-mêmes.
    6: En économie des réseaux, service d'acheminement du courrier soumis à une obligation de desserte universelle, où le tarif unique repose sur une péréquation entre territoires.
    7: D'abord relais de chevaux échelonné sur une route, puis distance entre deux relais, le mot a fini par nommer le transport des lettres ; « postillon » en garde le souvenir.
  childExample: Je vais à la poste acheter un timbre.
  example: Répondez avant le 30 juin, le cachet de la poste faisant foi.
  otherSenses:
    - { gender: masculine, minLevel: 2, text: "Emploi occupé par quelqu'un." }
    - { gender: masculine, minLevel: 2, text: "Endroit où se tient un soldat, un policier ou un sauveteur pour faire son travail." }
    - { gender: masculine, minLevel: 2, text: "Appareil de radio ou de télévision." }
  plainEtymology: Vient d'un mot italien qui désignait l'endroit où les messagers changeaient de cheval.
  etymology: De l'italien posta, « relais de chevaux » (posto, « place », pour le masculin), qui remonte au latin ponere, « placer ».
  etymons: [{ dictId: latin, headword: ponere, meaning: placer }]
  family: [postal, poster, postier, postillon]

- headword: pote
  partOfSpeech: noun
  gender: both
  register: familiar
  minLevel: 2
  levels:
    1: Copain ou copine avec qui tu aimes jouer et rire.
    2: Ami, dans le langage familier.
    3: Camarade avec qui l'on a des relations simples et chaleureuses.
    4: Compagnon de sorties et de bons moments, que l'on traite en égal et sans façon.
    5: Ami de la vie ordinaire ; le mot dit la complicité sans l'engagement d'« ami » et sans l'équivoque amoureuse de « copain ».
    6: En sociolinguistique, désignation familière d'un ami, qui sert aussi de terme d'adresse pour afficher une solidarité entre pairs, même avec un inconnu.
    7: Ce nom argotique du camarade est entré dans la langue commune au XXᵉ siècle ; le slogan « Touche pas à mon pote » lui a donné un écho politique dans les années 1980.
  childExample: Samir est mon meilleur pote, on rigole toujours ensemble.
  example: Je file au ciné avec un vieux pote de lycée.
  plainEtymology: C'est le début de « poteau », l'ami sur qui on peut s'appuyer.
  etymology: Abréviation de poteau, qui signifiait « ami fidèle » en argot.
  synonyms: [copain, ami, camarade]
  family: [poteau]

- headword: poulet
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🐔
  levels:
    1: Poussin qui a grandi, mais qui n'est pas encore un coq ou une poule.
    2: Jeune coq ou jeune poule, que l'on élève pour sa viande.
    3: Petit de la poule, entre l'âge du poussin et l'âge adulte.
    4: Jeune volaille de l'un ou l'autre sexe, envisagée surtout comme destinée à la table.
    5: Jeune gallinacé domestique et, par métonymie, sa chair. Il se distingue du chapon, mâle castré, et de la poularde, femelle engraissée.
    6: En aviculture, jeune sujet de souche à viande, abattu vers cinq à six semaines en élevage standard, à quatre-vingt-un jours au moins sous Label rouge.
    7: Diminutif de « poule », le nom de la jeune volaille a aussi désigné le billet galant à l'âge classique, puis le policier dans l'argot moderne.
  childExample: Dimanche, nous mangeons un poulet rôti et je prends l'aile.
  example: Ce poulet fermier a été élevé au grain et en plein air.
  otherSenses:
    - { minLevel: 1, text: "Viande de cet oiseau." }
  plainEtymology: Veut dire « petite poule ».
  etymology: Diminutif de poule, qui remonte au latin pullus, « petit d'un animal ».
  etymons: [{ dictId: latin, headword: pullus, meaning: petit d'un animal }]
  family: [poule, poulette, poulailler, poularde]

- headword: poursuivre
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Courir derrière quelqu'un pour l'attraper.
    2: Suivre vite une personne ou un animal qui s'enfuit.
    3: Suivre de près et avec obstination pour atteindre ou saisir.
    4: S'attacher aux pas de quelqu'un sans lui laisser de répit, souvent dans une intention hostile.
    5: Chercher à atteindre un fuyard ou, au figuré, un idéal. La proie est en vue, alors que « traquer » suppose qu'on la cerne dans ses refuges.
    6: Chercher à atteindre qui se dérobe ; en procédure pénale, exercer l'action publique contre l'auteur présumé d'une infraction pour le faire juger, démarche dont le parquet français apprécie l'opportunité.
    7: Suivre jusqu'au bout, selon la valeur ancienne du préfixe ; le verbe cumule ainsi la chasse du latin persequi et la continuation de prosequi.
  childExample: Le chien se met à poursuivre le chat qui s'enfuit.
  example: Les gendarmes ont dû poursuivre le fuyard sur dix kilomètres.
  otherSenses:
    - { minLevel: 2, text: "Continuer ce que l'on a commencé." }
    - { minLevel: 3, text: "Engager une action en justice contre quelqu'un." }
    - { minLevel: 3, text: "Chercher avec constance à atteindre un objectif." }
  plainEtymology: Vient d'un mot latin qui veut dire « suivre sans s'arrêter ».
  etymology: Adaptation, d'après pour et suivre, du latin prosequi, « accompagner, continuer ».
  etymons: [{ dictId: latin, headword: prosequi, meaning: suivre }]
  synonyms: [pourchasser, traquer, talonner]
  childSynonyms: [courir après]
  family: [poursuite, poursuivant, suivre]

- headword: pousser
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Appuyer sur une chose pour la faire avancer, comme un chariot.
    2: Faire bouger quelque chose ou quelqu'un en appuyant dessus.
    3: Exercer une pression sur un corps pour le déplacer ou l'écarter de soi.
    4: Mettre en mouvement par un effort continu ou par un geste brusque, malgré une résistance.
    5: Mouvoir par pression et, au figuré, faire agir quelqu'un. La force vient de derrière, alors qu'« entraîner » suppose qu'on précède.
    6: En mécanique, appliquer une force de contact dirigée vers le corps à mouvoir, lequel exerce en retour une force égale et opposée.
    7: Du latin pulsare, heurter, le verbe a gardé la pression plutôt que le choc ; il a remplacé « bouter » et concurrence « croître » pour les plantes.
  childExample: Papa, viens me pousser sur la balançoire !
  example: Tombés en panne, nous avons dû pousser la voiture à la force des bras.
  otherSenses:
    - { minLevel: 1, text: "Grandir, en parlant d'une plante, des cheveux ou des dents." }
    - { minLevel: 1, text: "Faire entendre un cri ou un soupir." }
    - { minLevel: 2, text: "Encourager fortement quelqu'un à faire quelque chose." }
  plainEtymology: Vient d'un mot latin qui veut dire « heurter ».
  etymology: Du latin pulsare, « heurter », fréquentatif de pellere, « mettre en mouvement, chasser ».
  etymons: [{ dictId: latin, headword: pulsare, meaning: heurter }, { dictId: latin, headword: pellere, meaning: chasser }]
  synonyms: [bousculer, propulser]
  family: [poussée, poussette, pousse, repousser]

- headword: pouvoir
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Arriver à faire quelque chose, comme porter un gros sac tout seul.
    2: Être capable de faire quelque chose, en avoir le moyen.
    3: Avoir la capacité ou la possibilité d'accomplir une action.
    4: Être en mesure d'agir, grâce à ses forces ou aux circonstances, qu'on le fasse ou non.
    5: Avoir la faculté d'agir ; dans une question, sert à adoucir une demande. Se distingue de « savoir », réservé à la compétence acquise.
    6: En linguistique, auxiliaire modal de la possibilité, à lecture radicale quand il exprime capacité ou permission, épistémique quand il présente un fait comme éventuel.
    7: Verbe de la capacité, refait en latin parlé sur le radical pot- ; son infinitif, employé comme nom dès les Serments de Strasbourg, a fini par désigner l'autorité politique.
  childExample: Sans son plâtre, Hugo va enfin pouvoir courir.
  example: Je regrette de ne pas pouvoir assister à votre mariage.
  otherSenses:
    - { minLevel: 1, text: "Avoir le droit ou la permission de faire quelque chose." }
    - { minLevel: 2, text: "Avoir des chances de se produire." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 1, text: "Capacité particulière, comme celle d'une fée ou d'un superhéros." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 2, text: "Autorité de ceux qui commandent ou qui gouvernent." }
  plainEtymology: Vient d'un mot latin qui veut dire « être capable ».
  etymology: D'une forme populaire refaite du latin posse, « être capable de ».
  etymons: [{ dictId: latin, headword: posse, meaning: être capable }]
  synonyms: [être capable de, être en mesure de]
  family: [puissant, puissance, peut-être]

- headword: préférer
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Aimer une chose plus qu'une autre, par exemple le chocolat plus que la vanille.
    2: Aimer mieux une personne ou une chose.
    3: Placer une personne ou une chose au-dessus d'une autre, par goût ou par jugement.
    4: Pencher pour l'un des partis offerts, fût-ce seulement comme un moindre mal.
    5: Accorder plus de prix à un terme qu'à un autre. Exprime une inclination qui peut rester sans effet, tandis que « choisir » est un acte.
    6: En microéconomie, classer une option avant une autre, selon une relation supposée complète et transitive, que les choix observés sont censés révéler.
    7: Aimer mieux, c'est en latin porter devant ; le français n'a retenu que cette valeur figurée, et la construction avec « à » prolonge le datif latin.
  childExample: Comment peux-tu préférer les épinards aux frites ?
  example: On peut préférer le train à l'avion sans être écologiste.
  plainEtymology: Vient d'un mot latin qui veut dire « porter devant ».
  etymology: Du latin praeferre, « porter en avant, mettre au premier rang », de ferre, « porter ».
  etymons: [{ dictId: latin, headword: praeferre, meaning: porter en avant }]
  synonyms: [aimer mieux, privilégier]
  family: [préférence, préféré, préférable]

- headword: premier
  partOfSpeech: adjective
  minLevel: 1
  emoji: 🥇
  levels:
    1: Qui est avant tous les autres, comme le gagnant d'une course.
    2: Qui vient avant les autres dans le temps ou dans un classement.
    3: Qui précède tous les autres éléments d'une série.
    4: Qui ouvre une série, avec le prestige du commencement ou de l'excellence.
    5: Antérieur à tout autre et, au figuré, supérieur ou fondamental, surtout après le nom. « Initial » ne marque que le début, sans hiérarchie.
    6: Qui n'est précédé ou engendré par rien ; en arithmétique, se dit d'un entier naturel ayant exactement deux diviseurs, un et lui-même.
    7: Ordinal sans lien de forme avec « un », doublet de « primaire », il dit l'antériorité de rang ou de raison ; ainsi Aristote nomme-t-il philosophie première la science des principes.
  childExample: Janvier est le premier mois de l'année.
  example: Neil Armstrong fut le premier homme à marcher sur la Lune.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 1, text: "Celui qui arrive avant les autres ou qui est le meilleur." }
    - { minLevel: 3, text: "Se dit d'un entier supérieur à un, divisible seulement par un et par lui-même." }
  plainEtymology: Vient d'un mot latin qui veut dire « qui est tout devant ».
  etymology: Du latin primarius, « du premier rang », dérivé de primus, « premier ».
  etymons: [{ dictId: latin, headword: primarius, meaning: du premier rang }, { dictId: latin, headword: primus, meaning: premier }]
  synonyms: [initial, originel]
  family: [premièrement, primaire, avant-première]
  forms: [première]

- headword: prendre
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Attraper quelque chose avec sa main.
    2: Mettre une chose dans sa main ou l'emporter avec soi.
    3: Saisir quelque chose pour le tenir, l'utiliser ou se l'approprier.
    4: Faire passer en sa possession, de sa propre initiative, avec ou sans l'accord d'autrui.
    5: Saisir et, au figuré, adopter ou interpréter. Neutre quant à la manière, il n'a ni la vivacité de « saisir » ni la violence de « s'emparer ».
    6: En syntaxe, verbe de saisie qui sert aussi de verbe support, souvent inchoatif ; dans « prendre peur » ou « prendre une décision », le nom porte le sens.
    7: Le latin prehendere, empoigner, a évincé capere comme verbe général de la saisie ; l'image de la main se prolonge vers l'esprit dans « apprendre » et « comprendre ».
  childExample: Il pleut, n'oublie pas de prendre ton parapluie.
  example: C'est ma dernière offre, elle est à prendre ou à laisser.
  otherSenses:
    - { minLevel: 1, text: "Manger, boire ou avaler quelque chose." }
    - { minLevel: 1, text: "Utiliser un moyen de transport ou suivre un chemin." }
    - { minLevel: 2, text: "Capturer quelqu'un ou s'emparer d'un lieu." }
    - { minLevel: 2, text: "Demander un certain temps." }
  plainEtymology: Vient d'un mot latin qui veut dire « saisir ».
  etymology: Du latin prehendere, « saisir », contracté en prendere.
  etymons: [{ dictId: latin, headword: prehendere, meaning: saisir }]
  synonyms: [saisir, attraper, empoigner]
  family: [prise, reprendre, surprendre, preneur]

- headword: préparer
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Faire ce qu'il faut pour qu'une chose soit prête, comme ton cartable le soir.
    2: Rendre une chose prête à servir.
    3: Mettre en état d'être utilisé ; organiser à l'avance.
    4: Travailler d'avance à la réussite de quelque chose, pour ne rien laisser au hasard.
    5: Rendre prêt et, au figuré, rendre possible ou moins brutal un événement. Suppose un travail, là où « prévoir » peut rester une vue de l'esprit.
    6: En chimie et en pharmacie, obtenir une solution, un composé ou un remède prêt à l'emploi, en suivant un protocole qui fixe quantités et opérations.
    7: Cet emprunt savant, disposer d'avance, a pris la place d'« apprêter » et d'« appareiller », tandis que le simple « parer » se spécialisait dans l'ornement.
  childExample: Nous partons demain, il faut préparer les valises.
  example: Il lui reste six mois de révisions pour préparer le concours.
  otherSenses:
    - { minLevel: 1, text: "« Se préparer », c'est se laver et s'habiller pour être prêt." }
    - { minLevel: 2, text: "Entraîner quelqu'un en vue d'une épreuve." }
  plainEtymology: Vient d'un mot latin qui veut dire « arranger à l'avance ».
  etymology: Du latin praeparare, de prae, « d'avance », et parare, « apprêter ».
  etymons: [{ dictId: latin, headword: praeparare, meaning: apprêter d'avance }, { dictId: latin, headword: parare, meaning: apprêter }]
  synonyms: [apprêter, organiser, élaborer]
  family: [préparation, préparatifs, préparatoire]

- headword: présence
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Le fait d'être là, comme un élève qui est bien dans sa classe.
    2: Fait de se trouver dans un lieu.
    3: Fait, pour une personne ou une chose, d'être à l'endroit dont on parle.
    4: Fait d'être là, ressenti par les autres comme un soutien, une gêne ou une menace.
    5: Fait d'être en un lieu et, au figuré, de s'imposer à l'attention. N'implique ni l'action, comme « participation », ni la régularité, comme « assiduité ».
    6: En théologie, manière dont le divin se trouve en un lieu ; la doctrine catholique dit réelle celle du Christ sous les espèces du pain et du vin.
    7: Être devant, selon le latin, et donc à la fois ici et maintenant ; après Heidegger, Derrida voit dans cette notion le présupposé de toute la métaphysique occidentale.
  childExample: La nuit, la présence de mon chien près du lit me rassure.
  example: Le suspect ne parlera qu'en présence de son avocat.
  otherSenses:
    - { minLevel: 4, text: "Qualité d'un acteur ou d'un orateur qui capte l'attention." }
    - { minLevel: 3, text: "La « présence d'esprit » est la capacité de réagir vite et bien." }
  plainEtymology: Vient d'un mot latin qui veut dire « le fait d'être devant ».
  etymology: Du latin praesentia, dérivé de praesens, « qui est là ».
  etymons: [{ dictId: latin, headword: praesentia, meaning: présence }]
  family: [présent, présenter, omniprésence]

- headword: présent
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Le moment que tu vis maintenant, pendant que tu lis ces mots.
    2: Temps qui se situe entre le passé et l'avenir.
    3: Partie du temps qui correspond au moment où l'on parle.
    4: Moment actuel, seul temps où l'on puisse agir, par opposition au souvenir et à l'attente.
    5: Instant en cours et, par extension, époque où l'on vit. Désigne une dimension du temps, quand « actualité » désigne les événements qui la remplissent.
    6: En linguistique de l'énonciation, temps défini par sa coïncidence avec l'acte de parole ; Benveniste en fait l'axe à partir duquel s'ordonnent passé et futur.
    7: Le temps qui est sous nos yeux, et pourtant une limite sans étendue ; saint Augustin le déploie dans l'âme en mémoire, attention et attente.
  childExample: Hier, c'est le passé, et aujourd'hui, c'est le présent.
  example: Cessez de ressasser le passé et vivez dans le présent.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 1, text: "Qui est là, qui n'est pas absent." }
    - { minLevel: 1, text: "Temps du verbe qui dit ce qui se passe maintenant." }
    - { register: formal, minLevel: 2, text: "Cadeau que l'on offre." }
  plainEtymology: Vient d'un mot latin qui veut dire « qui est là, devant nous ».
  etymology: Du latin praesens, « qui est là, actuel » ; au sens de « cadeau », le nom est tiré de présenter.
  etymons: [{ dictId: latin, headword: praesens, meaning: qui est là }]
  synonyms: [immédiat, actualité]
  family: [présence, présenter, présentement]
  forms: [présente]

- headword: présenter
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Dire le nom de ton ami à quelqu'un qui ne le connaît pas encore.
    2: Faire connaître une personne ou une chose à quelqu'un.
    3: Mettre une personne en relation avec une autre, ou une chose sous ses yeux.
    4: Faire connaître dans les formes, et souvent sous un jour choisi.
    5: Placer devant quelqu'un pour qu'il connaisse, juge ou accepte. Ajoute à « montrer » le souci du destinataire et de la manière.
    6: Dans la sociologie de Goffman, donner à voir aux autres une image, celle de soi surtout, en réglant ses manières comme un acteur devant son public.
    7: Littéralement rendre présent, le verbe a très tôt signifié offrir, d'où le nom du cadeau ; l'étiquette de cour a ritualisé son emploi pour l'introduction d'une personne.
  childExample: Tu ne connais pas ma cousine ? Je vais te la présenter.
  example: Permettez-moi de vous présenter notre nouvelle directrice.
  otherSenses:
    - { minLevel: 2, text: "Animer une émission ou un spectacle." }
    - { minLevel: 2, text: "Exprimer poliment des excuses ou des vœux." }
    - { minLevel: 3, text: "« Se présenter » à une élection ou à un examen, c'est y être candidat." }
  plainEtymology: Vient d'un mot latin qui veut dire « mettre devant quelqu'un ».
  etymology: Du latin praesentare, « rendre présent, offrir », dérivé de praesens.
  etymons: [{ dictId: latin, headword: praesentare, meaning: rendre présent }]
  synonyms: [montrer, introduire, exposer]
  family: [présentation, présentateur, présentable, représenter]

- headword: président
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Personne choisie par un vote pour être le chef d'un pays.
    2: Personne élue à la tête d'un pays, d'un club ou d'une assemblée.
    3: Personne qui dirige une assemblée ou un organisme ; chef de l'État dans une république.
    4: Dirigeant qui tient son autorité d'un mandat, en principe limité, et représente ceux qui l'ont désigné.
    5: Celui qui conduit les débats et, par extension, une institution. Le titre suppose un corps que l'on représente, celui de directeur un service que l'on gère.
    6: En droit constitutionnel, chef d'un État républicain, qui détient l'exécutif dans le régime américain, mais joue surtout un rôle d'arbitre en Allemagne ou en Italie.
    7: Celui qui siège devant ; titre de magistrat sous l'Ancien Régime, le mot désigne un chef d'État avec la Constitution américaine de 1787, puis en France en 1848.
  childExample: Dimanche, mes parents votent pour élire le président de la République.
  example: En France, le président nomme le Premier ministre.
  otherSenses:
    - { minLevel: 3, text: "Magistrat qui dirige les débats d'un tribunal." }
  plainEtymology: Vient d'un mot latin qui veut dire « celui qui est assis devant ».
  etymology: Du participe présent du latin praesidere, « siéger devant, diriger », composé de sedere, « être assis ».
  etymons: [{ dictId: latin, headword: praesidere, meaning: siéger devant }, { dictId: latin, headword: sedere, meaning: être assis }]
  synonyms: [chef, dirigeant]
  family: [présider, présidence, présidentiel]
  forms: [présidente]

- headword: presse
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 📰
  levels:
    1: Tous les journaux et les magazines que l'on voit chez le marchand.
    2: Ensemble des journaux et des journalistes.
    3: Ensemble des publications périodiques et des professionnels qui diffusent l'information.
    4: Les journaux, considérés comme une force qui informe, forme l'opinion et surveille le pouvoir.
    5: Par métonymie de la machine à imprimer, les périodiques et leurs rédacteurs. Reste attachée à l'écrit et au journalisme, quand « médias » englobe tout canal de diffusion.
    6: En droit français, publication de journaux et d'informations, dont la loi du 29 juillet 1881 garantit la liberté, sans autorisation préalable, tout en réprimant la diffamation et l'injure.
    7: Le mot a nommé la foule serrée, puis la machine qui serre, enfin les journaux qui en sortent ; ce dernier sens survit à l'imprimé lui-même.
  childExample: Papi achète son journal à la maison de la presse.
  example: Le ministre répondra aux journalistes lors d'une conférence de presse.
  otherSenses:
    - { minLevel: 3, text: "Machine qui sert à comprimer une matière ou à imprimer." }
  plainEtymology: Vient de « presser », car on imprimait en appuyant fort sur le papier.
  etymology: Tiré de presser, du latin pressare, « serrer ».
  etymons: [{ dictId: latin, headword: pressare, meaning: serrer }]
  synonyms: [journaux, médias]
  family: [presser, pression, pressoir]

- headword: pression
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Force de ton doigt quand il appuie sur un bouton.
    2: Action d'appuyer ou de pousser sur quelque chose.
    3: Force exercée sur une surface par un solide, un liquide ou un gaz.
    4: Poussée continue qui s'exerce sur un corps et peut finir par le faire céder.
    5: Action de presser et, au figuré, influence insistante. Elle dure, à la différence du choc, et laisse en principe un choix que la contrainte supprime.
    6: En physique, grandeur scalaire égale à la force normale par unité de surface, exprimée en pascals ; dans un gaz, elle résulte des chocs moléculaires.
    7: Nom de la poussée sur une surface, devenu concept avec la physique du XVIIᵉ siècle, quand Torricelli et Pascal substituèrent le poids de l'air à l'horreur du vide.
  childExample: Une petite pression du doigt sur le bouton, et le robot s'allume.
  example: Le baromètre mesure la pression atmosphérique.
  otherSenses:
    - { minLevel: 3, text: "Influence insistante exercée sur quelqu'un pour le faire céder." }
    - { minLevel: 2, text: "Tension que l'on ressent quand on doit absolument réussir." }
    - { minLevel: 2, text: "Bouton qui se ferme quand on appuie dessus." }
  plainEtymology: Vient d'un mot latin qui veut dire « action d'appuyer ».
  etymology: Du latin pressio, dérivé de premere, « presser ».
  etymons: [{ dictId: latin, headword: pressio, meaning: action de presser }, { dictId: latin, headword: premere, meaning: presser }]
  synonyms: [poussée, compression]
  family: [presser, dépression, compression, pressuriser]

- headword: prêt
  partOfSpeech: adjective
  minLevel: 1
  levels:
    1: Qui peut partir tout de suite, comme toi quand tu as mis manteau et chaussures.
    2: Qui a fini de se préparer, ou que l'on a fini de préparer.
    3: Qui est en état d'agir ou de servir immédiatement.
    4: Préparé matériellement ou moralement, au point de n'attendre plus qu'un signal.
    5: En état d'agir et, par extension, disposé à le faire. Exprime une aptitude ou un consentement, alors que « près de » marque la seule imminence.
    6: Dans un système d'exploitation, qualifie un processus qui dispose de tout ce qu'il lui faut pour s'exécuter et n'attend plus que le processeur.
    7: Issu d'un adverbe latin signifiant « à portée de main », l'adjectif dit la disponibilité ; la langue classique l'employait aussi pour « sur le point de », usage ensuite condamné.
  childExample: À table, le repas est prêt !
  example: Ses valises bouclées, il était prêt à partir.
  otherSenses:
    - { minLevel: 2, text: "Qui est d'accord pour faire quelque chose." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 2, text: "Action de confier un objet ou de l'argent qui devra être rendu ; somme ainsi confiée." }
  plainEtymology: Vient d'un mot latin qui veut dire « sous la main ».
  etymology: Du bas latin praestus, tiré de l'adverbe praesto, « à disposition » ; le nom vient de prêter.
  etymons: [{ dictId: latin, headword: praesto, meaning: à disposition }]
  synonyms: [préparé, paré, disposé]
  family: [apprêter, apprêt, prêt-à-porter]
  forms: [prête]

- headword: prétendre
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Dire une chose difficile à croire, comme « j'ai vu un dragon ».
    2: Affirmer quelque chose qui n'est peut-être pas vrai.
    3: Soutenir une affirmation sans en apporter la preuve.
    4: Affirmer avec assurance ce que celui qui rapporte les paroles met en doute.
    5: Donner pour vrai ou revendiquer comme un dû. Jette sur le propos un soupçon qu'« affirmer » ne comporte pas, sans aller jusqu'à l'accusation de mensonge.
    6: En analyse du discours rapporté, verbe introducteur qui attribue une assertion à autrui tout en signalant que le locuteur refuse de la prendre en charge.
    7: Tendre devant soi, donc alléguer ; la langue classique y entendait surtout l'aspiration et la revendication, alors que l'anglais pretend a évolué vers la feinte.
  childExample: Tu as du chocolat partout et tu oses prétendre que tu n'as rien mangé !
  example: Sans prétendre tout savoir, je connais assez bien ce dossier.
  otherSenses:
    - { minLevel: 4, text: "« Prétendre à », c'est aspirer à un titre ou réclamer un droit." }
    - { minLevel: 4, text: "Avoir la ferme intention de faire quelque chose." }
  plainEtymology: Vient d'un mot latin qui veut dire « tendre devant soi ».
  etymology: Du latin praetendere, « tendre en avant », d'où « alléguer ».
  etymons: [{ dictId: latin, headword: praetendere, meaning: tendre en avant }]
  synonyms: [affirmer, soutenir, alléguer]
  family: [prétention, prétentieux, prétendant, prétendu]

- headword: prêter
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Laisser ton jouet à un ami qui te le rendra plus tard.
    2: Laisser quelqu'un utiliser une chose à condition qu'il la rende.
    3: Mettre un bien ou une somme à la disposition de quelqu'un pour un temps limité.
    4: Se séparer provisoirement d'un bien, par obligeance ou par intérêt, en comptant sur sa restitution.
    5: Fournir pour un temps et, au figuré, accorder son aide ou son attention. Converse d'« emprunter », il diffère de « confier » en ce qu'il autorise l'usage.
    6: En droit civil, remettre une chose à charge de la restituer, elle-même si elle est fournie pour l'usage, en équivalent si elle est destinée à être consommée.
    7: Le sens latin de fournir s'est restreint à la remise temporaire ; il subsiste sans idée de retour dans « prêter serment » et « prêter main-forte ».
  childExample: Peux-tu me prêter ta gomme ? Je te la rends tout de suite.
  example: La banque accepte de nous prêter cette somme sur vingt ans.
  otherSenses:
    - { minLevel: 3, text: "Accorder son aide ou son attention." }
    - { minLevel: 4, text: "Attribuer à quelqu'un des paroles ou des intentions, parfois à tort." }
    - { minLevel: 4, text: "« Prêter à », c'est donner matière à une réaction, comme le rire ou la confusion." }
  plainEtymology: Vient d'un mot latin qui veut dire « fournir ».
  etymology: Du latin praestare, « fournir, mettre à disposition ».
  etymons: [{ dictId: latin, headword: praestare, meaning: fournir }]
  synonyms: [avancer, confier]
  family: [prêt, prêteur, prête-nom]

- headword: preuve
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 🔍
  levels:
    1: Ce qui montre qu'une chose est vraie, comme une photo du voleur en train de voler.
    2: Ce qui permet d'être sûr qu'une chose est vraie.
    3: Fait, document ou raisonnement qui établit la vérité d'une affirmation.
    4: Élément assez solide pour lever le doute et convaincre même un adversaire.
    5: Ce qui établit une vérité et, par extension, atteste un sentiment. Elle emporte la certitude, quand l'indice ne fonde qu'une présomption.
    6: En droit, démonstration d'un fait ou d'un acte par les moyens admis, écrit, témoignage ou aveu ; sa charge incombe en principe à celui qui allègue.
    7: Moyen d'établir le vrai, longtemps inséparable de l'épreuve, comme dans l'ordalie ; à partir du XIIIᵉ siècle, l'enquête lui donne un fondement rationnel.
  childExample: Tu m'accuses d'avoir triché, mais tu n'as aucune preuve !
  example: Le ticket de caisse vous servira de preuve d'achat.
  otherSenses:
    - { minLevel: 2, text: "Geste ou parole qui montre un sentiment ou une qualité." }
    - { minLevel: 2, text: "Calcul qui sert à vérifier une opération." }
  plainEtymology: Vient de « prouver », né d'un mot latin qui veut dire « vérifier ».
  etymology: Tiré de prouver, du latin probare, « éprouver, démontrer ».
  etymons: [{ dictId: latin, headword: probare, meaning: éprouver }]
  synonyms: [démonstration, justification, confirmation]
  family: [prouver, épreuve, probant]

- headword: prévenir
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Dire à quelqu'un ce qui va arriver, comme « attention, c'est chaud ! ».
    2: Mettre quelqu'un au courant, souvent à l'avance.
    3: Informer quelqu'un d'un fait pour qu'il puisse agir à temps.
    4: Informer d'avance, par égard, par prudence ou sur un ton de menace.
    5: Devancer un événement, soit en l'annonçant, soit en l'empêchant. Dans le premier sens, il est moins solennel qu'« avertir » et moins pressant qu'« alerter ».
    6: Devancer un événement en avertissant ou en agissant ; en santé publique, éviter l'apparition d'une maladie, la dépister tôt ou en limiter les suites.
    7: Venir avant, donc devancer, sens courant à l'âge classique ; celui d'informer est plus récent, et l'idée d'un jugement formé d'avance survit dans « prévention ».
  childExample: Si tu vois de la fumée, il faut vite prévenir un adulte.
  example: Il est arrivé à l'improviste, sans prévenir personne.
  otherSenses:
    - { minLevel: 3, text: "Empêcher un mal en prenant des précautions." }
    - { minLevel: 5, register: formal, text: "Satisfaire un désir avant qu'il soit exprimé." }
  plainEtymology: Vient d'un mot latin qui veut dire « venir avant ».
  etymology: Du latin praevenire, « devancer », de prae, « avant », et venire, « venir ».
  etymons: [{ dictId: latin, headword: praevenire, meaning: devancer }, { dictId: latin, headword: venire, meaning: venir }]
  synonyms: [avertir, informer, alerter]
  family: [prévention, préventif, prévenant]

- headword: prévoir
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Deviner ce qui va arriver, comme la pluie quand le ciel devient noir.
    2: Penser à l'avance qu'une chose va se produire.
    3: Juger qu'un événement est probable, d'après des signes ou des calculs.
    4: Se représenter l'avenir de manière raisonnée, afin de ne pas être pris au dépourvu.
    5: Concevoir d'avance et, par extension, organiser. Repose sur l'inférence et peut rester tacite, alors que « prédire » annonce et que « pressentir » relève de l'intuition.
    6: En météorologie, calculer l'état futur de l'atmosphère à partir d'observations et de modèles, dans un horizon que borne la sensibilité aux conditions initiales.
    7: Voir d'avance ; le verbe s'est partagé le terrain avec « pourvoir », et le positivisme d'Auguste Comte en a fait le but de la science, au service de l'action.
  childExample: La météo essaie de prévoir le temps qu'il fera demain.
  example: Rien ne laissait prévoir une crise aussi brutale.
  otherSenses:
    - { minLevel: 2, text: "Organiser ou préparer quelque chose à l'avance." }
  plainEtymology: Vient d'un mot latin qui veut dire « voir à l'avance ».
  etymology: Adaptation, d'après voir, du latin praevidere, « voir d'avance ».
  etymons: [{ dictId: latin, headword: praevidere, meaning: voir d'avance }]
  synonyms: [anticiper, pressentir, présager]
  childSynonyms: [deviner]
  family: [prévision, prévisible, prévoyant, imprévu]

- headword: prier
  partOfSpeech: verb
  minLevel: 2
  emoji: 🙏
  levels:
    1: Parler au dieu auquel on croit, à voix haute ou dans sa tête.
    2: S'adresser à un dieu pour le remercier ou lui demander de l'aide.
    3: S'adresser à une divinité ou à un saint, par la parole ou par la pensée.
    4: Se tourner vers le divin avec humilité, dans l'adoration, la demande ou la gratitude.
    5: Invoquer une puissance sacrée et, entre humains, demander avec déférence. Moins pressant que « supplier », il peut même habiller un ordre.
    6: En anthropologie religieuse, accomplir un rite oral adressé au sacré ; Mauss y voit un fait social jusque dans ses formes les plus intimes.
    7: Demander par la parole, aux dieux comme aux hommes ; le verbe a évincé l'ancien orer, et sa racine a donné « précaire », ce qu'on n'obtient que par faveur.
  childExample: Les croyants vont prier à l'église, à la mosquée ou à la synagogue.
  example: Les moines se lèvent avant l'aube pour prier dans la chapelle.
  otherSenses:
    - { minLevel: 2, text: "Demander quelque chose poliment ou avec insistance." }
  plainEtymology: Vient d'un mot latin qui veut dire « supplier ».
  etymology: Du latin precari, « supplier, demander ».
  etymons: [{ dictId: latin, headword: precari, meaning: supplier }]
  synonyms: [invoquer, implorer, supplier]
  family: [prière, prie-Dieu]

- headword: prince
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🤴
  levels:
    1: Le fils d'un roi ou d'une reine.
    2: Fils d'un roi, ou homme d'une famille royale.
    3: Membre d'une famille souveraine, ou titulaire d'un très haut titre de noblesse.
    4: Homme de sang royal, à qui l'imaginaire prête la grâce, le faste et la générosité.
    5: Membre d'une maison régnante et, au figuré, le premier dans son art. Contrairement au roi, il ne règne pas nécessairement.
    6: En théorie politique, détenteur du pouvoir souverain, quel que soit son titre, comme chez Machiavel ; le droit administratif en garde le « fait du prince ».
    7: Celui qui prend la première place ; Auguste choisit ce titre de premier citoyen pour éviter celui de roi, et en fit par là un nom du souverain.
  childExample: Le fils du roi est un jeune prince très courageux.
  example: Le prince héritier montera sur le trône à la mort de son père.
  otherSenses:
    - { minLevel: 2, text: "Souverain d'un petit État, comme Monaco." }
  plainEtymology: Vient d'un mot latin qui veut dire « le premier ».
  etymology: Du latin princeps, « le premier, le chef », de primus, « premier », et capere, « prendre ».
  etymons: [{ dictId: latin, headword: princeps, meaning: le premier }]
  family: [princesse, princier, principauté]
  forms: [princesse]

- headword: principal
  partOfSpeech: adjective
  minLevel: 2
  levels:
    1: Qui compte le plus, comme le héros dans une histoire.
    2: Qui est le plus important.
    3: Qui vient en premier par son importance, parmi des éléments de même nature.
    4: Qui domine un ensemble et fait paraître le reste secondaire.
    5: Premier en importance. Établit un rang parmi d'autres, alors qu'« essentiel » désigne ce sans quoi la chose ne serait pas.
    6: En grammaire traditionnelle, qualifie la proposition dominante, dont dépend une subordonnée ; la syntaxe moderne préfère parler de phrase matrice.
    7: L'adjectif a signifié « princier » et « originel » avant de se fixer sur l'importance ; le droit en tire l'adage selon lequel l'accessoire suit le principal.
  childExample: Le héros est le personnage principal de l'histoire.
  example: Laissons les détails et venons-en à l'argument principal.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 2, text: "Ce qui compte le plus." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 2, text: "Personne qui dirige un collège." }
  plainEtymology: Vient d'un mot latin qui veut dire « premier », comme « prince ».
  etymology: Du latin principalis, « premier, fondamental », dérivé de princeps, « le premier ».
  etymons: [{ dictId: latin, headword: principalis, meaning: fondamental }, { dictId: latin, headword: princeps, meaning: le premier }]
  synonyms: [essentiel, majeur, primordial]
  family: [principalement, principe, prince]
  forms: [principale, principaux]

- headword: prison
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Bâtiment avec des barreaux où l'on enferme les gens punis par un juge.
    2: Lieu où sont enfermées les personnes condamnées par la justice.
    3: Établissement où sont détenus les condamnés et certaines personnes en attente de jugement.
    4: Lieu de privation de liberté, censé à la fois punir, protéger la société et préparer la réinsertion.
    5: Lieu de détention, peine qu'on y subit et, au figuré, tout ce qui enferme. C'est le terme courant, face à l'administratif « établissement pénitentiaire ».
    6: En sociologie, institution d'enfermement pénal, dite totale par Goffman parce qu'elle règle sous une autorité unique tous les aspects de la vie des reclus.
    7: D'abord la capture, puis le lieu où l'on garde le captif ; elle ne devient la peine ordinaire qu'à partir de la Révolution, mutation qu'analyse Foucault dans Surveiller et punir.
  childExample: Le juge a envoyé le voleur en prison.
  example: Le tribunal l'a condamné à deux ans de prison ferme.
  plainEtymology: Vient d'un mot latin qui veut dire « action d'attraper ».
  etymology: Du latin prehensio, « action de saisir », de prehendere, « prendre ».
  etymons: [{ dictId: latin, headword: prehensio, meaning: action de saisir }, { dictId: latin, headword: prehendere, meaning: saisir }]
  synonyms: [pénitencier, geôle, cachot]
  family: [prisonnier, emprisonner, emprisonnement]

- headword: privé
  partOfSpeech: adjective
  minLevel: 2
  levels:
    1: Où tout le monde n'a pas le droit d'entrer, comme le jardin du voisin.
    2: Qui est réservé à quelques personnes et n'est pas ouvert à tous.
    3: Qui appartient à un particulier ou ne concerne que sa vie personnelle.
    4: Soustrait à l'accès et au regard du public, au nom d'un droit à rester chez soi.
    5: Qui n'est pas public, qu'il s'agisse d'un lieu, d'une affaire ou d'une entreprise. Trace une frontière sociale, là où « intime » dit une profondeur affective.
    6: Chez les juristes, qualifie ce qui relève des rapports entre particuliers, et la branche du droit qui les régit, civile ou commerciale, par opposition au droit public.
    7: À Rome, se disait du citoyen sans charge publique ; Hannah Arendt rappelle que ce domaine, devenu refuge pour les modernes, était pour les Anciens une privation.
  childExample: N'entre pas, c'est un jardin privé !
  example: Ce chemin privé est interdit au public.
  otherSenses:
    - { minLevel: 3, text: "Qui ne dépend pas de l'État, en parlant d'une école ou d'une entreprise." }
    - { minLevel: 2, text: "« Privé de » se dit de celui à qui l'on a retiré quelque chose." }
  plainEtymology: Vient d'un mot latin qui veut dire « à une seule personne ».
  etymology: Du latin privatus, « particulier, sans fonction publique ».
  etymons: [{ dictId: latin, headword: privatus, meaning: particulier }]
  synonyms: [personnel, particulier, intime]
  family: [privatiser, privatif, priver]
  forms: [privée]

- headword: prix
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🏷️
  levels:
    1: Nombre écrit sur l'étiquette, qui dit combien il faut payer.
    2: Somme d'argent que coûte une chose.
    3: Valeur d'un bien ou d'un service, exprimée en monnaie.
    4: Ce qu'il faut céder pour obtenir une chose, argent, efforts ou sacrifices.
    5: Somme demandée et, au figuré, importance accordée. Il se fixe dans l'échange, alors que le coût mesure la dépense et la valeur l'estime.
    6: En économie, taux d'échange d'un bien contre la monnaie ; sur un marché concurrentiel, il ajuste l'offre à la demande et signale la rareté.
    7: Comme pretium, le mot dit à la fois l'équivalent marchand et la récompense ; Kant oppose ce qui en a un, donc se remplace, à ce qui possède une dignité.
  childExample: Regarde le prix sur l'étiquette, ce jouet coûte dix euros.
  example: Le prix du litre d'essence a encore augmenté.
  otherSenses:
    - { minLevel: 1, text: "Récompense donnée au meilleur dans un concours." }
  plainEtymology: Vient d'un mot latin qui veut dire « valeur », comme dans « précieux ».
  etymology: Du latin pretium, « valeur, somme à payer, récompense ».
  etymons: [{ dictId: latin, headword: pretium, meaning: valeur }]
  synonyms: [coût, tarif, montant]
  family: [précieux, apprécier, priser]

- headword: problème
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Quelque chose qui ne va pas et qu'il faut arranger, comme un pneu crevé.
    2: Difficulté à laquelle il faut trouver une solution.
    3: Situation ou question difficile, qui demande réflexion pour être résolue.
    4: Difficulté théorique ou pratique ; dans l'usage courant, simple ennui que l'on évite de préciser.
    5: Question à résoudre et, par extension, tout embarras. Appelle une solution qu'il faut construire, quand l'énigme attend un mot déjà caché.
    6: En informatique théorique, question générale définie par ses entrées et la sortie attendue, que l'on classe selon sa décidabilité et les ressources nécessaires pour y répondre.
    7: En grec, ce qui est jeté devant, promontoire ou obstacle, puis question proposée ; les géomètres l'opposaient au théorème comme une construction à une vérité à démontrer.
  childExample: Nous avons un gros problème, la clé est restée dans la maison.
  example: Personne n'a encore trouvé de solution au problème du logement.
  otherSenses:
    - { minLevel: 1, text: "Exercice de mathématiques où l'on trouve la réponse en calculant." }
  plainEtymology: Vient d'un mot grec qui veut dire « obstacle jeté devant soi ».
  etymology: Du latin problema, emprunté au grec πρόβλημα, « obstacle, question posée ».
  etymons: [{ dictId: latin, headword: problema, meaning: question à résoudre }, { dictId: greek, headword: πρόβλημα, meaning: obstacle }]
  synonyms: [difficulté, ennui, souci]
  family: [problématique, problématiser]

- headword: procès
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: ⚖️
  levels:
    1: Moment où un juge écoute tout le monde pour décider qui a raison.
    2: Examen d'une affaire par un tribunal.
    3: Litige ou accusation soumis à une juridiction, qui tranche par un jugement.
    4: Affrontement réglé devant la justice, où chaque partie fait valoir ses arguments.
    5: Affaire portée en justice et, au figuré, critique systématique. Le litige en est la matière, la procédure la forme, l'audience un simple moment.
    6: En droit européen, examen d'une cause par un juge, qui doit être équitable, public et mené dans un délai raisonnable devant un tribunal indépendant et impartial.
    7: D'abord marche en avant, le mot s'est spécialisé dans le déroulement d'une affaire judiciaire ; son doublet « processus » a repris le sens général.
  childExample: À la fin du procès, le juge déclare l'homme innocent.
  example: Elle a intenté un procès à son ancien employeur.
  otherSenses:
    - { minLevel: 6, text: "En linguistique, action ou état exprimé par un verbe." }
  plainEtymology: Vient d'un mot latin qui veut dire « marche en avant ».
  etymology: Du latin processus, « progression », de procedere, « avancer ».
  etymons: [{ dictId: latin, headword: processus, meaning: progression }, { dictId: latin, headword: procedere, meaning: avancer }]
  synonyms: [instance, affaire]
  family: [procédure, procéder, procès-verbal]

- headword: prochain
  partOfSpeech: adjective
  minLevel: 1
  levels:
    1: Qui vient juste après, comme le bus que tu attends quand l'autre est parti.
    2: Qui va arriver en premier à partir de maintenant.
    3: Qui suit immédiatement, dans le temps ou sur un trajet.
    4: Qui est le premier à venir ou, dans un style plus soutenu, ne saurait tarder.
    5: Le plus proche dans l'avenir. Se repère sur le moment où l'on parle, tandis que « suivant » prend appui sur un moment du récit.
    6: En linguistique, adjectif déictique désignant la première occurrence postérieure à l'énonciation ; il suit les noms du calendrier et précède d'ordinaire les autres.
    7: Jadis « voisin » dans l'espace, l'adjectif a cédé ce sens à « proche » pour dire l'avenir immédiat ; le nom traduit le proximus biblique, qu'il faut aimer comme soi-même.
  childExample: Cette année je suis en CP, et l'an prochain j'irai en CE1.
  example: Nous avons manqué ce train, et le prochain départ est dans une heure.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 3, text: "Tout être humain, considéré comme un semblable." }
  plainEtymology: Vient d'un mot latin qui veut dire « près ».
  etymology: D'un dérivé populaire du latin prope, « près ».
  etymons: [{ dictId: latin, headword: prope, meaning: près }]
  synonyms: [suivant, futur, imminent]
  family: [prochainement, proche, approcher]
  forms: [prochaine]

- headword: proche
  partOfSpeech: adjective
  minLevel: 1
  levels:
    1: Qui est tout près, comme la maison d'à côté.
    2: Qui n'est pas loin, dans l'espace ou dans le temps.
    3: Situé à faible distance d'un lieu ou d'un moment donné.
    4: Peu éloigné, au point de sembler accessible, imminent ou familier.
    5: Voisin et, au figuré, semblable ou intime. Admet un intervalle, au contraire de « contigu », et vaut pour le passé, au contraire de « prochain ».
    6: En analyse de données, se dit d'un élément séparé d'un autre par une faible distance, notion relative à la métrique choisie pour mesurer leur ressemblance.
    7: Tiré de « prochain », et non l'inverse, l'adjectif lui a pris l'expression de la faible distance et de la parenté, avant de s'étendre à l'affinité choisie.
  childExample: L'école est si proche de chez moi que j'y suis en une minute.
  example: Mercure est la planète la plus proche du Soleil.
  otherSenses:
    - { minLevel: 2, text: "Qui ressemble beaucoup à autre chose." }
    - { minLevel: 2, text: "Qui est lié à quelqu'un par une grande affection." }
    - { partOfSpeech: noun, gender: both, minLevel: 2, text: "Membre de la famille ou ami intime." }
  plainEtymology: Vient de « prochain », né d'un mot latin qui veut dire « près ».
  etymology: Tiré de prochain, qui remonte au latin prope, « près ».
  etymons: [{ dictId: latin, headword: prope, meaning: près }]
  synonyms: [voisin, rapproché, avoisinant]
  family: [prochain, approcher, rapprocher]

- headword: procureur
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  levels:
    1: Au tribunal, personne qui demande au juge de punir ceux qui désobéissent à la loi.
    2: Personne qui, dans un procès, accuse au nom de toute la société.
    3: Magistrat qui engage les poursuites et réclame l'application de la loi.
    4: Représentant de la société devant la justice, qui requiert une peine sans la prononcer.
    5: Magistrat de l'accusation et, au figuré, censeur implacable. Il défend l'intérêt général, quand l'avocat défend une partie et que le juge tranche.
    6: En procédure pénale française, chef du parquet, qui dirige la police judiciaire et exerce l'action publique, sous l'autorité hiérarchique du garde des Sceaux.
    7: D'abord tout mandataire agissant pour autrui, notamment en justice ; ceux du roi, chargés de ses intérêts dès le XIVᵉ siècle, sont à l'origine du ministère public.
  childExample: Au tribunal, le procureur demande au juge de punir le cambrioleur.
  example: Le procureur de la République a requis cinq ans d'emprisonnement.
  plainEtymology: Vient d'un mot latin qui veut dire « s'occuper d'une affaire pour quelqu'un ».
  etymology: Dérivé de procurer, du latin procurare, « prendre soin, administrer pour autrui ».
  etymons: [{ dictId: latin, headword: procurare, meaning: prendre soin }]
  family: [procurer, procuration]
  forms: [procureure]

- headword: produire
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Donner ou fabriquer quelque chose, comme l'abeille fait du miel.
    2: Fabriquer, faire pousser ou fournir quelque chose.
    3: Faire exister un bien par le travail ou par un processus naturel.
    4: Donner naissance à quelque chose, en considérant surtout le résultat et sa quantité.
    5: Faire naître un bien, une œuvre ou un effet. Évoque le rendement, là où « créer » souligne la nouveauté et « fabriquer » le façonnage.
    6: En économie, combiner travail, capital et consommations intermédiaires pour obtenir des biens ou des services, marchands ou non, en dégageant une valeur ajoutée.
    7: Mener en avant, donc faire paraître, comme un témoin en justice ; le sens d'engendrer a suivi, avant que l'économie politique du XVIIIᵉ siècle en fasse une notion centrale.
  childExample: Les abeilles butinent les fleurs pour produire du miel.
  example: Ce barrage peut produire assez d'électricité pour toute la vallée.
  otherSenses:
    - { minLevel: 2, text: "Causer un effet." }
    - { minLevel: 2, text: "« Se produire », c'est avoir lieu ou, pour un artiste, jouer en public." }
    - { minLevel: 3, text: "Financer et organiser la réalisation d'un film ou d'un disque." }
    - { minLevel: 4, text: "Présenter un document à l'appui de ce que l'on affirme." }
  plainEtymology: Vient d'un mot latin qui veut dire « faire sortir, mener en avant ».
  etymology: Du latin producere, « mener en avant », composé de ducere, « conduire ».
  etymons: [{ dictId: latin, headword: producere, meaning: mener en avant }, { dictId: latin, headword: ducere, meaning: conduire }]
  synonyms: [fabriquer, créer, fournir]
  family: [produit, production, producteur, reproduire]

- headword: professeur
  partOfSpeech: noun
  gender: both
  minLevel: 1
  emoji: 🧑‍🏫
  levels:
    1: Personne qui fait la classe et apprend des choses aux élèves.
    2: Personne dont le métier est d'enseigner.
    3: Personne qui enseigne une discipline, un art ou une technique.
    4: Spécialiste qui transmet un savoir et tient son autorité de sa compétence.
    5: Celui qui enseigne une matière. Le mot sert aussi de titre, à la différence d'« enseignant », sans impliquer l'ascendant personnel du maître.
    6: Dans l'université française, enseignant-chercheur du corps le plus élevé, recruté après habilitation ou agrégation du supérieur, par distinction d'avec le maître de conférences.
    7: Celui qui déclare publiquement son savoir, tel le rhéteur romain ; longtemps réservé aux degrés secondaire et supérieur, le titre a gagné l'école primaire française vers 1990.
  childExample: Mon professeur de piano m'apprend un nouveau morceau.
  example: Le professeur d'histoire a rendu les copies à ses élèves.
  plainEtymology: Vient d'un mot latin qui veut dire « celui qui parle devant tout le monde ».
  etymology: Du latin professor, « maître », de profiteri, « déclarer publiquement ».
  etymons: [{ dictId: latin, headword: professor, meaning: maître }, { dictId: latin, headword: profiteri, meaning: déclarer publiquement }]
  synonyms: [enseignant, maître]
  family: [professer, professoral, professorat]
  forms: [professeure]

- headword: profiter
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Ne pas laisser passer un bon moment, comme sortir jouer pendant qu'il fait beau.
    2: Se servir d'une bonne occasion.
    3: Tirer un avantage ou un plaisir d'une situation.
    4: Tirer parti de ce qui s'offre, avec bonheur ou, s'il s'agit d'une personne, sans scrupule.
    5: Retirer un bien de quelque chose ou, construit avec « à », en procurer un. Suppose une initiative que « bénéficier » n'exige pas.
    6: En droit, procurer ou recueillir un avantage ; ainsi le doute doit-il profiter à l'accusé, conséquence directe de la présomption d'innocence.
    7: Tirer avantage fut d'abord progresser, sens latin que garde l'usage régional pour un enfant qui grandit bien ; l'emploi absolu récent en fait un mot d'ordre hédoniste.
  childExample: Sortons vite pour profiter du beau temps !
  example: Le détenu a su profiter d'un moment d'inattention pour s'enfuir.
  otherSenses:
    - { minLevel: 3, text: "Abuser de la gentillesse ou de la faiblesse de quelqu'un." }
    - { minLevel: 3, text: "« Profiter à » quelqu'un, c'est lui être utile." }
  plainEtymology: Vient de « profit », né d'un mot latin qui veut dire « progrès ».
  etymology: Dérivé de profit, du latin profectus, « progrès », de proficere, « avancer ».
  etymons: [{ dictId: latin, headword: profectus, meaning: progrès }, { dictId: latin, headword: proficere, meaning: avancer }]
  synonyms: [bénéficier, tirer parti]
  family: [profit, profitable, profiteur]

- headword: profond
  partOfSpeech: adjective
  minLevel: 1
  levels:
    1: Qui descend très bas, comme un puits ou le grand bain de la piscine.
    2: Dont le fond est loin de la surface ou du bord.
    3: Qui s'étend loin vers le bas ou vers l'intérieur.
    4: Dont le fond se dérobe au regard, ce qui évoque le mystère ou le vertige.
    5: Qui va loin sous la surface et, au figuré, sous les apparences. Mesure une dimension, quand « creux » ne constate qu'un vide ; leurs sens figurés s'opposent.
    6: En anatomie, qualifie une structure éloignée de la surface du corps, muscle ou veine située sous le fascia, par opposition à superficiel.
    7: Le latin disait altus pour le haut comme pour le bas ; le français a réservé au second l'héritier de profundus, en refaisant l'ancien parfont sur le modèle latin.
  childExample: Ce bassin est trop profond, je n'ai pas pied.
  example: Le puits est si profond qu'on n'entend pas la pierre toucher l'eau.
  otherSenses:
    - { minLevel: 2, text: "Très fort, en parlant d'un sentiment, d'un silence ou du sommeil." }
    - { minLevel: 3, text: "Qui va au fond des choses, en parlant d'une pensée." }
  plainEtymology: Vient d'un mot latin qui veut dire « dont le fond est loin ».
  etymology: Du latin profundus, composé de fundus, « fond ».
  etymons: [{ dictId: latin, headword: profundus, meaning: profond }, { dictId: latin, headword: fundus, meaning: fond }]
  synonyms: [creux, encaissé, abyssal]
  family: [profondeur, profondément, approfondir]
  forms: [profonde]

- headword: programme
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Liste de ce que l'on va faire ou voir, par exemple pendant une fête.
    2: Liste des activités, des spectacles ou des émissions prévus.
    3: Suite ordonnée d'activités ou d'actions annoncées à l'avance.
    4: Annonce de ce que l'on compte faire, qui engage son auteur et laisse peu de place à l'imprévu.
    5: Écrit annonçant un déroulement et, par métonymie, son contenu. Plus arrêté que le projet, il fixe des étapes et un calendrier.
    6: En informatique, suite d'instructions écrite dans un langage formel, qui met en œuvre un algorithme sous une forme exécutable par une machine.
    7: Affiche ou ordre du jour en grec, ce qui est écrit d'avance a gagné l'école, la politique, puis les calculateurs, à qui la génétique a emprunté la métaphore.
  childExample: Au programme de la journée, il y a piscine et pique-nique.
  example: L'ouvreuse distribue le programme du concert.
  otherSenses:
    - { minLevel: 2, text: "Ensemble de ce que l'on doit apprendre pendant une année scolaire." }
    - { minLevel: 2, text: "Suite d'instructions exécutées par un ordinateur." }
    - { minLevel: 3, text: "Ensemble des mesures proposées par un candidat ou un parti." }
  plainEtymology: Vient d'un mot grec qui veut dire « écrit à l'avance ».
  etymology: Du grec πρόγραμμα, « affiche, ordre du jour », de πρό, « avant », et γράφω, « écrire ».
  etymons: [{ dictId: greek, headword: πρόγραμμα, meaning: ordre du jour }, { dictId: greek, headword: γράφω, meaning: écrire }]
  synonyms: [plan, calendrier, emploi du temps]
  family: [programmer, programmation, programmeur]

- headword: projet
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Ce que tu as envie de faire plus tard, comme construire une cabane.
    2: Ce que l'on a l'intention de faire.
    3: But que l'on se propose d'atteindre, avec les moyens envisagés pour y parvenir.
    4: Idée d'une réalisation future, assez précise pour orienter l'action, mais encore révisable.
    5: Intention organisée et, par métonymie, première version d'un texte ou d'un ouvrage. Plus concret que le rêve, il est moins solennel que le dessein.
    6: En gestion, entreprise unique et temporaire visant un résultat défini, sous contraintes de coût, de délai et de qualité, par opposition aux opérations récurrentes.
    7: Ce que l'on jette devant soi, esquisse ou intention ; Sartre réactive l'image pour définir l'homme, qui n'est d'abord rien d'autre que son élan vers l'avenir.
  childExample: Nous avons le projet de construire une cabane cet été.
  example: Faute de financement, le tramway est resté à l'état de projet.
  otherSenses:
    - { minLevel: 3, text: "Première version d'un texte, d'une loi ou d'une construction." }
  plainEtymology: Vient de « projeter », qui veut dire « jeter en avant ».
  etymology: Tiré de projeter, formé sur jeter, qui remonte au latin iactare, « lancer ».
  etymons: [{ dictId: latin, headword: iactare, meaning: lancer }]
  synonyms: [intention, plan, dessein]
  family: [projeter, projection, avant-projet]

- headword: promettre
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Dire « je le ferai, c'est sûr ! » à quelqu'un qui compte sur toi.
    2: Assurer à quelqu'un que l'on fera quelque chose.
    3: S'engager envers quelqu'un à faire ou à donner quelque chose.
    4: Donner sa parole, en faisant naître une attente qu'il serait déloyal de décevoir.
    5: S'engager pour l'avenir et, en parlant des choses, laisser espérer. Moins solennel que « jurer », il ne prend rien de sacré à témoin.
    6: En pragmatique, accomplir par la parole un acte qui oblige le locuteur à une action future ; c'est, depuis Austin, l'exemple type du performatif.
    7: Envoyer sa parole en avant ; Nietzsche voit dans cette faculté de s'engager le fruit d'un long dressage, Arendt un remède à l'imprévisibilité de l'action.
  childExample: Tu dois me promettre de garder ce secret.
  example: Il est plus facile de promettre que de tenir.
  otherSenses:
    - { minLevel: 3, text: "Laisser espérer ou annoncer quelque chose pour l'avenir." }
  plainEtymology: Vient d'un mot latin qui veut dire « envoyer en avant ».
  etymology: Du latin promittere, « faire aller en avant », d'où « garantir ».
  etymons: [{ dictId: latin, headword: promittere, meaning: promettre }]
  synonyms: [jurer, assurer, s'engager]
  family: [promesse, prometteur, promis]

- headword: propos
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  levels:
    1: Les mots que dit quelqu'un quand il parle avec toi.
    2: Paroles dites dans une conversation.
    3: Paroles tenues sur un sujet ; s'emploie surtout au pluriel.
    4: Paroles considérées dans leur teneur, que l'on rapporte, juge ou reproche à leur auteur.
    5: Ce qu'on dit et, au singulier, ce qu'on entend démontrer. Plus libre que le discours, il n'a pas le caractère officiel de la déclaration.
    6: Paroles tenues sur un sujet ; en linguistique, ce que l'énoncé dit de son thème, c'est-à-dire son apport d'information, appelé aussi rhème ou commentaire.
    7: D'abord résolution, comme dans « ferme propos », puis sujet et enfin paroles échangées ; Alain a fait du mot le nom d'un genre bref de réflexion.
  childExample: Tes propos ont blessé ta sœur, retire ce que tu as dit.
  example: Le ministre nie avoir tenu de tels propos.
  otherSenses:
    - { minLevel: 2, text: "« À propos de » veut dire au sujet de." }
    - { minLevel: 4, register: formal, text: "Intention, but que l'on se fixe." }
    - { minLevel: 4, text: "« À propos » se dit de ce qui arrive au bon moment." }
  plainEtymology: Vient du verbe « proposer ».
  etymology: Tiré de proposer, d'après le latin propositum, « dessein, sujet traité ».
  etymons: [{ dictId: latin, headword: propositum, meaning: dessein }]
  synonyms: [parole, discours, déclaration]
  family: [proposer, avant-propos, à-propos]

- headword: proposer
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Dire ton idée aux autres, comme « et si on jouait au ballon ? ».
    2: Offrir une chose ou une idée que l'autre peut accepter ou refuser.
    3: Soumettre quelque chose au choix ou à l'examen de quelqu'un.
    4: Prendre l'initiative d'une offre tout en laissant la décision à autrui.
    5: Mettre en avant une idée, un service ou un candidat. Plus explicite que « suggérer », il respecte une liberté qu'« imposer » supprime.
    6: En droit parlementaire, soumettre un texte à la délibération, au titre du droit d'initiative, distinct du pouvoir de l'adopter et de celui de le promulguer.
    7: Placer devant les yeux, donc offrir à l'examen ; le sens ancien de former un dessein subsiste au pronominal et dans « l'homme propose, Dieu dispose ».
  childExample: Léo est tout seul, je vais lui proposer de jouer avec nous.
  example: J'ai un marché à vous proposer, libre à vous de refuser.
  otherSenses:
    - { minLevel: 3, text: "« Se proposer », c'est offrir ses services ou se fixer un but." }
  plainEtymology: Vient d'un mot latin qui veut dire « poser devant ».
  etymology: Adaptation, d'après poser, du latin proponere, « placer devant ».
  etymons: [{ dictId: latin, headword: proponere, meaning: placer devant }]
  synonyms: [offrir, suggérer, soumettre]
  family: [proposition, propos, poser]

- headword: propre
  partOfSpeech: adjective
  minLevel: 1
  emoji: 🧼
  levels:
    1: Qui n'est pas sale, comme tes mains quand tu viens de les laver.
    2: Qui est bien lavé, sans tache ni poussière.
    3: Exempt de saleté, conforme aux règles de l'hygiène.
    4: Net et soigné, avec une valeur d'ordre qui touche à la respectabilité.
    5: Sans souillure et, au figuré, honnête ou peu polluant. Concerne la surface, alors que « pur » qualifie la substance même.
    6: En hygiène hospitalière, se dit d'un matériel débarrassé de ses salissures, sans être pour autant désinfecté ni stérile ; le nettoyage précède ces deux traitements.
    7: De « qui appartient à », l'adjectif est passé à « convenable », puis à « élégant » au XVIIᵉ siècle, enfin à « net » ; d'où le partage entre « propriété » et « propreté ».
  childExample: Ton pull est taché, va en mettre un propre.
  example: Le linge ressort parfaitement propre de cette machine.
  otherSenses:
    - { minLevel: 2, text: "Qui appartient à quelqu'un et à personne d'autre." }
    - { minLevel: 1, text: "Un « nom propre » désigne une personne ou un lieu et prend une majuscule." }
    - { minLevel: 2, text: "Le « sens propre » d'un mot est son sens premier, non figuré." }
    - { minLevel: 4, text: "Qui convient à un usage, ou qui caractérise un être." }
  plainEtymology: Vient d'un mot latin qui veut dire « bien à soi ».
  etymology: Du latin proprius, « qui appartient à un seul, particulier ».
  etymons: [{ dictId: latin, headword: proprius, meaning: particulier }]
  synonyms: [net, impeccable, immaculé]
  family: [propreté, proprement, malpropre]

- headword: propriétaire
  partOfSpeech: noun
  gender: both
  minLevel: 2
  levels:
    1: Personne qui peut dire « c'est à moi » d'une maison ou d'un chien.
    2: Personne à qui une chose appartient.
    3: Personne qui possède légalement un bien, notamment un logement ou un terrain.
    4: Maître légitime d'un bien, dont le statut évoque la sécurité et une certaine aisance.
    5: Titulaire d'un bien et, absolument, bailleur face à son locataire. Il a le droit pour lui, quand le possesseur peut n'avoir que le fait.
    6: En droit civil, titulaire du droit d'user d'une chose, d'en percevoir les fruits et d'en disposer, dans les limites fixées par les lois et règlements.
    7: Terme de juristes pour le maître d'un bien, devenu catégorie politique avec les physiocrates et le suffrage censitaire ; au XIXᵉ siècle, il tenait lieu de profession.
  childExample: À qui est ce chien perdu ? Nous cherchons son propriétaire.
  example: Après vingt ans de location, elle est enfin propriétaire de son appartement.
  plainEtymology: Vient d'un mot latin qui veut dire « ce qui est à soi ».
  etymology: Du latin juridique proprietarius, dérivé de proprietas, « propriété », de proprius, « à soi ».
  etymons: [{ dictId: latin, headword: proprietarius, meaning: propriétaire }, { dictId: latin, headword: proprius, meaning: à soi }]
  synonyms: [possesseur, détenteur, maître]
  family: [propriété, copropriétaire, exproprier]

- headword: protéger
  partOfSpeech: verb
  minLevel: 1
  emoji: 🛡️
  levels:
    1: Empêcher qu'il arrive du mal, comme le fait un casque pour ta tête.
    2: Mettre à l'abri d'un danger.
    3: Préserver quelqu'un ou quelque chose de ce qui pourrait lui nuire.
    4: Veiller sur plus vulnérable que soi, au risque parfois de le tenir en dépendance.
    5: Couvrir contre un dommage et, au figuré, soutenir de son crédit. L'action est préventive et durable, tandis que « défendre » répond à une attaque.
    6: En droit de l'environnement, soustraire une espèce ou un espace aux atteintes, par un statut qui en interdit notamment la destruction, la capture ou le commerce.
    7: Couvrir par-devant, sur la racine de « toit » et de « toge » ; l'abri matériel est devenu patronage, puis tutelle coloniale et barrière douanière dans ses dérivés.
  childExample: Je mets un casque pour protéger ma tête.
  example: Cette digue doit protéger le village contre les crues.
  otherSenses:
    - { minLevel: 4, text: "Favoriser la carrière de quelqu'un ou le développement d'une activité." }
  plainEtymology: Vient d'un mot latin qui veut dire « couvrir par-devant ».
  etymology: Du latin protegere, « abriter », composé de tegere, « couvrir ».
  etymons: [{ dictId: latin, headword: protegere, meaning: abriter }, { dictId: latin, headword: tegere, meaning: couvrir }]
  synonyms: [défendre, préserver, abriter]
  family: [protection, protecteur, protégé]
