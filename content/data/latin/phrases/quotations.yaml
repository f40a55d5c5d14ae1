- headword: ave Caesar, morituri te salutant
  minLevel: 2
  literalMeaning: salut, César, ceux qui vont mourir te saluent
  child: Le salut que l'on prête aux gladiateurs avant le combat.
  text: Se dit plaisamment avant une épreuve. Rien ne prouve que les gladiateurs aient eu coutume de le prononcer.
  origin: D'après Suétone, chez qui les combattants d'une naumachie saluent Claude du titre d'imperator.
  words: [morior, tu, saluto]

- headword: tu quoque, mi fili
  minLevel: 2
  literalMeaning: toi aussi, mon fils
  child: Même toi, que j'aimais, tu me trahis !
  text: Reproche adressé à un proche dont on découvre la trahison.
  origin: Version latine tardive des mots grecs que César aurait dits à Brutus, selon un récit que rapporte Suétone.
  words: [tu, quoque, meus, filius]

- headword: vae victis
  minLevel: 2
  literalMeaning: malheur aux vaincus
  child: Le perdant doit subir la loi du gagnant.
  text: Rappelle que le vaincu est à la merci du vainqueur.
  origin: Mot du chef gaulois Brennus, selon Tite-Live.
  words: [vae, vinco]

- headword: delenda est Carthago
  minLevel: 3
  literalMeaning: Carthage doit être détruite
  child: Il faut en finir avec cet ennemi, je le répète !
  text: Évoque une idée fixe, poursuivie avec acharnement.
  origin: Formule moderne qui résume la conclusion prêtée aux discours de Caton l'Ancien.
  words: [deleo]

- headword: audaces fortuna juvat
  minLevel: 3
  literalMeaning: la fortune aide les audacieux
  child: La chance sourit à ceux qui osent.
  text: Encourage à prendre des risques.
  origin: D'après Virgile, qui écrit « audentis fortuna iuvat » (Énéide, 10.284).
  words: [audax, fortuna, juvo]

- headword: omnia vincit amor
  minLevel: 2
  literalMeaning: l'amour vainc tout
  child: Rien n'est plus fort que l'amour.
  text: Affirme la toute-puissance de l'amour, auquel il faut céder.
  origin: Virgile (Bucoliques, 10.69).
  words: [omnis, vinco, amor]

- headword: labor omnia vincit improbus
  minLevel: 3
  literalMeaning: un travail acharné vient à bout de tout
  child: En travaillant dur, on arrive à tout.
  text: Éloge de la persévérance, souvent cité sans son dernier mot.
  origin: D'après Virgile, qui écrit le verbe au passé (Géorgiques, 1.145).
  words: [omnis, vinco, improbus]

- headword: timeo Danaos et dona ferentes
  minLevel: 3
  literalMeaning: je crains les Grecs, même porteurs de présents
  child: Méfie-toi d'un ennemi qui te fait un cadeau.
  text: Invite à se défier des amabilités d'un adversaire.
  origin: Laocoon devant le cheval de Troie, chez Virgile (Énéide, 2.49).
  words: [timeo, donum, fero]

- headword: sic itur ad astra
  minLevel: 4
  literalMeaning: c'est ainsi que l'on va aux étoiles
  child: Voilà comment on devient un héros.
  text: Salue un exploit qui promet la gloire.
  origin: Apollon au jeune Ascagne, chez Virgile (Énéide, 9.641).
  words: [sic, ad, astrum]

- headword: felix qui potuit rerum cognoscere causas
  minLevel: 5
  literalMeaning: heureux qui a pu connaître les causes des choses
  child: Quel bonheur de comprendre comment marche le monde !
  text: Éloge de la science, qui délivre de la peur.
  origin: Virgile (Géorgiques, 2.490).
  words: [felix, possum, cognosco, causa]

- headword: auri sacra fames
  minLevel: 5
  literalMeaning: maudite faim de l'or
  child: L'envie d'être riche pousse à faire le mal.
  text: Dénonce la cupidité et les crimes qu'elle inspire.
  origin: Virgile (Énéide, 3.57).
  words: [aurum, sacer, fames]

- headword: arma virumque cano
  minLevel: 4
  literalMeaning: je chante les armes et l'homme
  child: Je vais raconter les combats d'un héros.
  text: Modèle du début d'épopée, où le poète annonce son sujet.
  origin: Premiers mots du poème de Virgile (Énéide, 1.1).
  words: [arma, vir, cano]

- headword: sunt lacrimae rerum
  minLevel: 6
  literalMeaning: il y a des larmes pour les choses
  child: Partout, le malheur touche les cœurs.
  text: Exprime la compassion devant les malheurs humains.
  origin: Énée devant des images de la guerre de Troie, chez Virgile (Énéide, 1.462).
  words: [sum, lacrima, res]

- headword: mens agitat molem
  minLevel: 5
  literalMeaning: l'esprit meut la masse
  child: L'intelligence fait bouger le monde.
  text: Affirme la supériorité de l'esprit sur la matière.
  origin: Anchise décrit l'âme du monde, chez Virgile (Énéide, 6.727).
  words: [mens, agito, moles]

- headword: o fortunatos nimium
  minLevel: 6
  literalMeaning: ô trop heureux
  child: Ils ne savent pas la chance qu'ils ont !
  text: Se dit de ceux qui ignorent leur propre bonheur.
  origin: Début de l'éloge des paysans, chez Virgile (Géorgiques, 2.458).
  words: [fortunatus]

- headword: trahit sua quemque voluptas
  minLevel: 6
  literalMeaning: chacun est entraîné par son plaisir
  child: Chacun court vers ce qu'il aime.
  text: Constate que chacun suit son penchant.
  origin: Virgile (Bucoliques, 2.65).
  words: [traho, suus, quisque, voluptas]

- headword: latet anguis in herba
  minLevel: 4
  literalMeaning: un serpent se cache dans l'herbe
  child: Attention, il y a un danger caché !
  text: Avertit d'un piège dissimulé sous des dehors agréables.
  origin: Virgile (Bucoliques, 3.93).
  words: [lateo, anguis, herba]

- headword: non omnia possumus omnes
  minLevel: 5
  literalMeaning: nous ne pouvons pas tous tout faire
  child: Personne n'est doué pour tout.
  text: Rappelle que chacun a ses talents et ses limites.
  origin: Virgile (Bucoliques, 8.63).
  words: [omnis, possum]

- headword: ab uno disce omnes
  minLevel: 6
  literalMeaning: d'après un seul, apprends à les connaître tous
  child: Un seul exemple montre comment sont les autres.
  text: Se dit d'un trait par lequel on prétend juger tout un ensemble.
  origin: Énée parle du fourbe Sinon, dans l'Énéide de Virgile.
  words: [unus, disco, omnis]

- headword: parcere subjectis et debellare superbos
  minLevel: 6
  literalMeaning: épargner les soumis et dompter les orgueilleux
  child: Être doux avec ceux qui cèdent, dur avec ceux qui résistent.
  text: Résume la mission que Rome s'attribuait envers les autres peuples.
  origin: Anchise à Énée, chez Virgile (Énéide, 6.853).
  words: [parco, debello, superbus]

- headword: facilis descensus Averno
  minLevel: 6
  literalMeaning: facile est la descente à l'Averne
  child: Il est plus facile de tomber que de remonter.
  text: On s'engage aisément sur une mauvaise pente, mais on en revient avec peine.
  origin: La Sibylle à Énée, chez Virgile (Énéide, 6.126).
  words: [facilis, descensus]

- headword: mirabile dictu
  minLevel: 5
  literalMeaning: chose étonnante à dire
  child: C'est à peine croyable !
  text: Annonce, parfois avec ironie, un fait surprenant.
  origin: Tour fréquent chez Virgile (Énéide, 1.439).
  words: [mirabilis]

- headword: horresco referens
  minLevel: 5
  literalMeaning: je frémis en le racontant
  child: J'en tremble rien que d'en parler.
  text: Annonce, le plus souvent par plaisanterie, un détail scandaleux.
  origin: Énée raconte la mort de Laocoon, chez Virgile (Énéide, 2.204).
  words: [horresco, refero]

- headword: rari nantes in gurgite vasto
  minLevel: 6
  literalMeaning: de rares nageurs sur le vaste gouffre
  child: Quelques-uns seulement, perdus dans un espace immense.
  text: Se dit de personnes ou de choses clairsemées dans un grand ensemble.
  origin: Le naufrage des Troyens, chez Virgile (Énéide, 1.118).
  words: [rarus, gurges, vastus]

- headword: exegi monumentum aere perennius
  minLevel: 5
  literalMeaning: j'ai achevé un monument plus durable que le bronze
  child: Mes poèmes dureront plus longtemps que les statues.
  text: Exprime la fierté de l'auteur devant son œuvre achevée.
  origin: Horace (Odes, 3.30.1).
  words: [exigo, monumentum, aes, perennis]

- headword: aurea mediocritas
  minLevel: 5
  literalMeaning: le juste milieu, précieux comme l'or
  child: Une vie simple, ni riche ni pauvre, rend heureux.
  text: Éloge d'une condition moyenne, à l'abri de la misère et de l'envie.
  origin: D'après Horace (Odes, 2.10.5).
  words: [aureus, mediocritas]

- headword: nunc est bibendum
  minLevel: 3
  literalMeaning: c'est maintenant qu'il faut boire
  child: Levons nos verres pour fêter cela !
  text: Invite à célébrer un succès.
  origin: Horace fête la défaite de Cléopâtre (Odes, 1.37.1).
  words: [nunc, bibo]

- headword: dulce et decorum est pro patria mori
  minLevel: 5
  literalMeaning: il est doux et beau de mourir pour la patrie
  child: Un vers qui admire ceux qui meurent pour leur pays.
  text: Maxime patriotique, dénoncée par le poète Wilfred Owen pendant la Première Guerre mondiale.
  origin: Horace (Odes, 3.2.13).
  words: [dulcis, decorus, patria, morior]

- headword: ut pictura poesis
  minLevel: 5
  literalMeaning: la poésie est comme la peinture
  child: Un poème ressemble à un tableau.
  text: Formule sur laquelle la Renaissance a fondé le parallèle entre les arts.
  origin: Horace (Art poétique, 361).
  words: [ut, pictura, poesis]

- headword: est modus in rebus
  minLevel: 5
  literalMeaning: il y a une mesure dans les choses
  child: Il y a des limites à ne pas dépasser.
  text: Rappelle à la modération celui qui passe d'un excès à l'autre.
  origin: Horace (Satires, 1.1.106).
  words: [sum, modus, res]

- headword: Graecia capta ferum victorem cepit
  minLevel: 4
  literalMeaning: la Grèce conquise a conquis son farouche vainqueur
  child: Les Romains ont battu les Grecs, puis les ont imités.
  text: Résume l'influence de la culture grecque sur Rome.
  origin: Horace (Épîtres, 2.1.156).
  words: [capio, ferus, victor]

- headword: ira furor brevis est
  minLevel: 3
  literalMeaning: la colère est une courte folie
  child: Quand on se fâche, on ne sait plus ce qu'on fait.
  text: Invite à maîtriser sa colère avant qu'elle ne commande.
  origin: Horace (Épîtres, 1.2.62).
  words: [ira, brevis]

- headword: laudator temporis acti
  minLevel: 5
  literalMeaning: celui qui loue le temps passé
  child: Quelqu'un qui répète que c'était mieux avant.
  text: Désigne celui qui dénigre le présent au nom du passé.
  origin: Portrait du vieillard chez Horace (Art poétique, 173).
  words: [laudator, tempus, ago]

- headword: parturient montes, nascetur ridiculus mus
  minLevel: 5
  literalMeaning: les montagnes accoucheront, il naîtra une souris ridicule
  child: De grandes promesses pour un tout petit résultat.
  text: Raille un projet annoncé avec éclat et qui n'aboutit presque à rien.
  origin: Horace (Art poétique, 139).
  words: [parturio, mons, nascor, mus]

- headword: utile dulci
  minLevel: 5
  literalMeaning: l'utile à l'agréable
  child: Apprendre tout en s'amusant.
  text: Idéal d'une œuvre qui instruit et plaît à la fois.
  origin: Horace (Art poétique, 343).
  words: [utilis, dulcis]

- headword: non omnis moriar
  minLevel: 5
  literalMeaning: je ne mourrai pas tout entier
  child: Quelque chose de moi restera après ma mort.
  text: Exprime l'espoir de survivre par son œuvre.
  origin: Horace (Odes, 3.30.6).
  words: [non, omnis, morior]

- headword: odi profanum vulgus
  minLevel: 6
  literalMeaning: je hais la foule profane
  child: Je ne parle pas pour ceux qui n'y connaissent rien.
  text: Devise de l'artiste qui dédaigne les suffrages du grand public.
  origin: Horace (Odes, 3.1.1).
  words: [odi, profanus, vulgus]

- headword: nil admirari
  minLevel: 6
  literalMeaning: ne s'étonner de rien
  child: Reste calme, quoi qu'il arrive.
  text: Maxime du sage, que rien n'éblouit ni ne trouble.
  origin: Horace (Épîtres, 1.6.1).
  words: [nihil, admiror]

- headword: ab ovo
  minLevel: 5
  literalMeaning: depuis l'œuf
  child: En commençant par le tout début.
  text: Depuis l'origine la plus lointaine, en parlant d'un récit.
  origin: Allusion d'Horace à l'œuf de Léda, d'où naquit Hélène (Art poétique, 147).
  words: [ovum]

- headword: quandoque bonus dormitat Homerus
  minLevel: 6
  literalMeaning: parfois le bon Homère sommeille
  child: Même les meilleurs font des erreurs.
  text: Les plus grands auteurs ont leurs moments de faiblesse.
  origin: Horace (Art poétique, 359).
  words: [bonus, dormito]

- headword: de te fabula narratur
  minLevel: 5
  literalMeaning: c'est de toi que parle l'histoire
  child: Ne ris pas, cette histoire te concerne aussi.
  text: Avertit celui qui ne se reconnaît pas dans une critique.
  origin: Horace (Satires, 1.1.69).
  words: [tu, fabula, narro]

- headword: odi et amo
  minLevel: 4
  literalMeaning: je hais et j'aime
  child: J'aime et je déteste la même personne.
  text: Exprime le déchirement de la passion amoureuse.
  origin: Catulle (Poésies, 85.1).
  words: [odi, amo]

- headword: ave atque vale
  minLevel: 5
  literalMeaning: salut et adieu
  child: Je te dis au revoir pour toujours.
  text: Formule du dernier adieu à un mort.
  origin: Catulle sur la tombe de son frère (Poésies, 101.10).
  words: [atque, valeo]

- headword: homo sum, humani nihil a me alienum puto
  minLevel: 4
  literalMeaning: je suis homme, et je pense que rien d'humain ne m'est étranger
  child: Tout ce qui arrive aux autres me concerne.
  text: Devise de l'humanisme et de la solidarité entre les hommes.
  origin: Térence (Héautontimorouménos, 77).
  words: [homo, humanus, alienus, puto]

- headword: quot homines, tot sententiae
  minLevel: 4
  literalMeaning: autant d'hommes, autant d'avis
  child: Chacun a sa propre idée.
  text: Constate la diversité des opinions.
  origin: Térence (Phormion, 454).
  words: [quot, homo, tot, sententia]

- headword: lupus in fabula
  minLevel: 3
  literalMeaning: le loup dans la conversation
  child: On parlait justement de lui, et le voilà !
  text: Se dit quand survient la personne dont on parle.
  origin: Proverbe employé par Térence dans Les Adelphes.
  words: [lupus, in, fabula]

- headword: ne quid nimis
  minLevel: 5
  literalMeaning: rien de trop
  child: N'exagère jamais.
  text: Précepte qui condamne tout excès.
  origin: Maxime grecque reprise par Térence (L'Andrienne, 61).
  words: [nimis]

- headword: hinc illae lacrimae
  minLevel: 6
  literalMeaning: de là ces larmes
  child: Voilà la vraie raison de ce chagrin !
  text: Se dit quand on découvre le motif caché d'une conduite.
  origin: Mot de Térence, repris par Horace (Épîtres, 1.19.41).
  words: [hinc, ille, lacrima]

- headword: rara avis
  minLevel: 4
  literalMeaning: oiseau rare
  child: Une personne comme on n'en trouve presque jamais.
  text: Désigne un être ou un objet exceptionnel.
  origin: Juvénal compare l'épouse parfaite à un cygne noir (Satires, 6.165).
  words: [rarus, avis]

- headword: quis custodiet ipsos custodes
  minLevel: 5
  literalMeaning: qui gardera les gardiens eux-mêmes
  child: Qui surveille ceux qui nous surveillent ?
  text: Pose la question du contrôle de ceux qui détiennent l'autorité.
  origin: Juvénal, dans ses Satires.
  words: [quis, custodio, ipse, custos]

- headword: maxima debetur puero reverentia
  minLevel: 5
  literalMeaning: le plus grand respect est dû à l'enfant
  child: Les adultes doivent bien se conduire devant les enfants.
  text: Invite à ne pas donner de mauvais exemples à la jeunesse.
  origin: Juvénal (Satires, 14.47).
  words: [debeo, puer, reverentia]

- headword: vitam impendere vero
  minLevel: 6
  literalMeaning: consacrer sa vie à la vérité
  child: Tout donner pour dire ce qui est vrai.
  text: Idéal de sincérité, dont Rousseau fit sa devise.
  origin: Juvénal (Satires, 4.91).
  words: [vita, impendo, verus]

- headword: quousque tandem
  minLevel: 4
  literalMeaning: jusques à quand, enfin
  child: Cela va-t-il durer encore longtemps ?
  text: Marque l'exaspération devant un abus qui se prolonge.
  origin: Apostrophe de Cicéron à Catilina (Catilinaires, 1.1).
  words: [usque, tandem]

- headword: cedant arma togae
  minLevel: 4
  literalMeaning: que les armes cèdent à la toge
  child: Les soldats doivent obéir à ceux qui font les lois.
  text: Affirme la primauté du pouvoir civil sur le pouvoir militaire.
  origin: Vers de Cicéron, qu'il cite lui-même (Des devoirs, 1.77).
  words: [arma, toga]

- headword: summum jus, summa injuria
  minLevel: 5
  literalMeaning: comble du droit, comble de l'injustice
  child: Appliquer une règle trop durement peut être injuste.
  text: L'application rigide de la loi peut aller contre l'équité.
  origin: Proverbe cité par Cicéron (Des devoirs, 1.33).
  words: [jus, injuria]

- headword: cui bono
  minLevel: 5
  literalMeaning: à qui cela profite-t-il
  child: Pour trouver le coupable, cherche qui y gagne.
  text: Question qui oriente une enquête vers le bénéficiaire du crime.
  origin: Mot du juge Cassius, cité par Cicéron (Philippiques, 2.35).
  words: [quis, bonus]

- headword: historia magistra vitae
  minLevel: 4
  literalMeaning: l'histoire, maîtresse de vie
  child: Le passé nous apprend comment agir.
  text: Présente l'histoire comme une source de leçons.
  origin: D'après Cicéron, dans le dialogue De l'orateur.
  words: [historia, magistra, vita]

- headword: civis Romanus sum
  minLevel: 3
  literalMeaning: je suis citoyen romain
  child: J'ai des droits, et vous devez les respecter.
  text: Formule par laquelle un citoyen réclamait la protection des lois de Rome.
  origin: Cri d'une victime de Verrès, rapporté par Cicéron.
  words: [civis, sum]

- headword: oderint dum metuant
  minLevel: 5
  literalMeaning: qu'ils haïssent, pourvu qu'ils craignent
  child: Tant pis s'ils me détestent, du moment qu'ils ont peur.
  text: Devise du tyran qui règne par la terreur.
  origin: Vers d'Accius cité par Cicéron (Des devoirs, 1.97).
  words: [odi, dum, metuo]

- headword: salus populi suprema lex esto
  minLevel: 5
  literalMeaning: que le salut du peuple soit la loi suprême
  child: Protéger le peuple passe avant tout.
  text: Place l'intérêt vital de la communauté au-dessus de toute autre règle.
  origin: Cicéron, dans le traité Des lois.
  words: [salus, lex]

- headword: inter arma silent leges
  minLevel: 5
  literalMeaning: au milieu des armes, les lois se taisent
  child: Pendant la guerre, on ne respecte plus les règles.
  text: Constate que la violence suspend le droit.
  origin: D'après le plaidoyer de Cicéron pour Milon.
  words: [inter, arma, sileo, lex]

- headword: otium cum dignitate
  minLevel: 6
  literalMeaning: le loisir avec l'honneur
  child: Un repos mérité, entouré de respect.
  text: Idéal d'une retraite honorable. À l'origine, programme politique unissant paix civile et prestige.
  origin: D'après Cicéron, notamment dans le plaidoyer pour Sestius.
  words: [otium, dignitas]

- headword: qualis artifex pereo
  minLevel: 4
  literalMeaning: quel artiste je suis, moi qui péris
  child: Quel grand artiste le monde va perdre avec moi !
  text: Se cite pour railler une vanité démesurée.
  origin: Mot de Néron avant sa mort, selon Suétone (Vie de Néron, 49).
  words: [qualis, artifex, pereo]

- headword: diem perdidi
  minLevel: 4
  literalMeaning: j'ai perdu ma journée
  child: Aujourd'hui, je n'ai fait de bien à personne.
  text: Exprime le regret d'un jour passé sans action utile.
  origin: Mot de Titus, selon Suétone (Vie de Titus, 8).
  words: [dies, perdo]

- headword: acta est fabula
  minLevel: 3
  literalMeaning: la pièce est jouée
  child: Le spectacle est fini.
  text: Annonce que tout est terminé.
  origin: Formule que la tradition prête à Auguste mourant.
  words: [ago, fabula]

- headword: ubi solitudinem faciunt, pacem appellant
  minLevel: 6
  literalMeaning: où ils font un désert, ils disent que c'est la paix
  child: Ils détruisent tout et prétendent apporter la paix.
  text: Dénonce une conquête brutale présentée comme une pacification.
  origin: Le chef calédonien Calgacus, chez Tacite (Agricola, 30.6).
  words: [solitudo, facio, pax]

- headword: sine ira et studio
  minLevel: 5
  literalMeaning: sans colère ni faveur
  child: Sans être pour ou contre personne.
  text: Idéal d'impartialité de l'historien.
  origin: Tacite, au début des Annales.
  words: [sine, ira, studium]

- headword: suave mari magno
  minLevel: 5
  literalMeaning: il est doux, sur la vaste mer
  child: On est content d'être à l'abri quand la tempête gronde.
  text: Évoque le plaisir de se savoir hors des maux que l'on contemple.
  origin: Lucrèce (De la nature, 2.1).
  words: [suavis, mare, magnus]

- headword: video meliora proboque, deteriora sequor
  minLevel: 6
  literalMeaning: je vois le meilleur et je l'approuve, mais je poursuis le pire
  child: Je sais ce qui est bien, mais je fais le contraire.
  text: Exprime la faiblesse de la volonté face à la passion.
  origin: Médée, chez Ovide (Métamorphoses, 7.20).
  words: [video, probo, deterior, sequor]

- headword: gutta cavat lapidem
  minLevel: 3
  literalMeaning: la goutte creuse la pierre
  child: De petits efforts répétés finissent par réussir.
  text: Éloge de la patience, qui obtient plus que la force.
  origin: Ovide (Pontiques, 4.10.5).
  words: [gutta, cavo, lapis]

- headword: tempus edax rerum
  minLevel: 5
  literalMeaning: le temps qui dévore les choses
  child: Avec les années, tout finit par s'user.
  text: Rappelle que rien ne résiste à la durée.
  origin: Ovide (Métamorphoses, 15.234).
  words: [tempus, edax, res]

- headword: donec eris felix, multos numerabis amicos
  minLevel: 4
  literalMeaning: tant que tu seras heureux, tu compteras beaucoup d'amis
  child: Les faux amis s'en vont quand les ennuis arrivent.
  text: Constate que le malheur fait le vide autour de soi.
  origin: Forme usuelle d'un vers d'Ovide exilé (Tristes, 1.9.5).
  words: [donec, felix, numero]

- headword: vivere militare est
  minLevel: 5
  literalMeaning: vivre, c'est être soldat
  child: La vie est un combat.
  text: Invite à affronter les épreuves avec l'endurance d'un soldat.
  origin: Sénèque (Lettres à Lucilius, 96.5).
  words: [vivo, milito]

- headword: quia nominor leo
  minLevel: 3
  literalMeaning: parce que je m'appelle lion
  child: Je prends la meilleure part, car je suis le plus fort.
  text: Se dit de celui qui abuse de sa force dans un partage.
  origin: D'après Phèdre (Fables, 1.5.7).
  words: [quia, nomino, leo]

- headword: concordia parvae res crescunt
  minLevel: 4
  literalMeaning: par la concorde, les petites choses grandissent
  child: Quand on s'entend bien, on devient plus fort.
  text: L'union fait la force, tandis que la discorde ruine les plus grands États.
  origin: Le roi Micipsa mourant, chez Salluste (Guerre de Jugurtha, 10).
  words: [concordia, parvus, res, cresco]

- headword: Hannibal ad portas
  minLevel: 4
  literalMeaning: Hannibal est aux portes
  child: Le danger est tout près !
  text: Cri d'alarme devant une menace imminente.
  origin: Souvenir de la deuxième guerre punique, proverbial chez Cicéron.
  words: [ad, porta]

- headword: amicus certus in re incerta cernitur
  minLevel: 4
  literalMeaning: l'ami sûr se reconnaît dans une situation peu sûre
  child: C'est dans les ennuis qu'on découvre ses vrais amis.
  text: L'adversité met l'amitié à l'épreuve.
  origin: Vers d'Ennius cité par Cicéron dans De l'amitié.
  words: [certus, res, incertus, cerno]

- headword: et in Arcadia ego
  minLevel: 5
  literalMeaning: moi aussi, en Arcadie
  child: Même au pays du bonheur, la mort existe.
  text: Rappelle la présence de la mort au sein du bonheur, ou exprime le regret d'un bonheur perdu.
  origin: Inscription de tableaux du Guerchin et de Poussin, au XVIIe siècle.
  words: [et, in, ego]

- headword: habent sua fata libelli
  minLevel: 6
  literalMeaning: les livres ont leur destin
  child: On ne sait jamais ce qu'un livre va devenir.
  text: Se dit de la fortune imprévisible d'un ouvrage.
  origin: Vers du grammairien Terentianus Maurus.
  words: [habeo, fatum, libellus]

- headword: sit tibi terra levis
  minLevel: 4
  literalMeaning: que la terre te soit légère
  child: Un doux souhait gravé sur les tombes romaines.
  text: Adieu adressé à un mort, abrégé en S. T. T. L.
  origin: Formule des épitaphes romaines.
  words: [sum, tu, terra]

- headword: medio tutissimus ibis
  minLevel: 6
  literalMeaning: c'est au milieu que tu iras le plus sûrement
  child: Ne va ni trop haut ni trop bas.
  text: Conseille d'éviter les partis extrêmes.
  origin: Le Soleil à Phaéton, chez Ovide (Métamorphoses, 2.137).
  words: [medius, tutus]

- headword: genus irritabile vatum
  minLevel: 6
  literalMeaning: la race irritable des poètes
  child: Les poètes se vexent facilement.
  text: Raille la susceptibilité des gens de lettres.
  origin: Horace (Épîtres, 2.2.102).
  words: [genus, vates]

- headword: beatus ille
  minLevel: 6
  literalMeaning: heureux celui-là
  child: Heureux celui qui vit tranquille à la campagne.
  text: Désigne le thème littéraire du bonheur des champs, loin des affaires.
  origin: Premiers mots d'une épode d'Horace.
  words: [beatus, ille]

- headword: omnia mea mecum porto
  minLevel: 5
  literalMeaning: je porte tous mes biens avec moi
  child: Ma vraie richesse est dans ma tête.
  text: Les seuls biens véritables sont ceux de l'esprit, que nul ne peut ôter.
  origin: D'après un mot du sage Bias, rapporté par Cicéron.
  words: [omnis, meus, porto]

- headword: caput mundi
  minLevel: 4
  literalMeaning: la tête du monde
  child: Le surnom de Rome, capitale du monde.
  text: Désigne Rome comme centre du monde, politique puis religieux.
  origin: Expression employée notamment par Lucain.
  words: [caput]
