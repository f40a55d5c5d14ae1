- headword: in vino veritas
  minLevel: 3
  literalMeaning: dans le vin, la vérité
  child: Celui qui a trop bu dit ce qu'il pense vraiment.
  text: L'ivresse fait dire ce que l'on tairait à jeun.
  origin: Proverbe d'origine grecque.
  words: [in, vinum, veritas]

- headword: si vis pacem, para bellum
  minLevel: 3
  literalMeaning: si tu veux la paix, prépare la guerre
  child: Pour ne pas être attaqué, montre que tu sais te défendre.
  text: Maxime de la dissuasion, selon laquelle la force décourage l'agresseur.
  origin: Formé d'après une phrase de Végèce.
  words: [volo, pax, paro, bellum]

- headword: verba volant, scripta manent
  minLevel: 2
  literalMeaning: les paroles s'envolent, les écrits restent
  child: On oublie ce qui est dit, mais on garde ce qui est écrit.
  text: Conseille de demander une preuve écrite, ou de se garder d'en laisser une.
  words: [verbum, scribo, maneo]

- headword: citius, altius, fortius
  minLevel: 1
  literalMeaning: plus vite, plus haut, plus fort
  child: Essaie toujours de battre ton record.
  text: Devise olympique, qui invite à se dépasser. Le mot communiter, « ensemble », y a été ajouté en 2021.
  origin: Formule du père Henri Didon, adoptée par Pierre de Coubertin en 1894.
  words: [altus, fortis]

- headword: fluctuat nec mergitur
  minLevel: 2
  literalMeaning: il est battu par les flots, mais ne sombre pas
  child: Même secoué par la tempête, le bateau ne coule pas.
  text: Devise de Paris, dont le blason porte un navire. Elle exprime la résistance aux épreuves.
  origin: Rendue officielle par le préfet Haussmann en 1853.
  words: [fluctuo, mergo]

- headword: homo homini lupus
  minLevel: 3
  literalMeaning: l'homme est un loup pour l'homme
  child: Les humains sont parfois très cruels entre eux.
  text: Résume une vision pessimiste des rapports humains.
  origin: Formé d'après un vers de Plaute, et repris par Hobbes.
  words: [homo, lupus]

- headword: qui bene amat, bene castigat
  minLevel: 3
  literalMeaning: qui aime bien châtie bien
  child: On gronde parfois quelqu'un parce qu'on tient à lui.
  text: Présente la sévérité ou la taquinerie comme une marque d'affection.
  words: [bene, amo, castigo]

- headword: per aspera ad astra
  minLevel: 3
  literalMeaning: par des voies rudes jusqu'aux étoiles
  child: Il faut beaucoup d'efforts pour réaliser ses rêves.
  text: Devise selon laquelle la réussite passe par les épreuves.
  words: [per, asper, ad, astrum]

- headword: ad augusta per angusta
  minLevel: 4
  literalMeaning: vers les sommets par des voies étroites
  child: On arrive aux grandes choses par des chemins difficiles.
  text: La gloire ne s'obtient qu'en surmontant des obstacles.
  origin: Mot de passe des conjurés dans Hernani, de Victor Hugo.
  words: [ad, per, angustus]

- headword: sic transit gloria mundi
  minLevel: 3
  literalMeaning: ainsi passe la gloire du monde
  child: Même les plus célèbres finissent par être oubliés.
  text: Se dit devant la chute d'un puissant ou la fin d'une renommée.
  origin: Formule autrefois adressée au pape lors de son couronnement.
  words: [sic, transeo, gloria]

- headword: vanitas vanitatum
  minLevel: 4
  literalMeaning: vanité des vanités
  child: Rien de ce qui nous rend fiers ne dure.
  text: Rappelle que les biens et les ambitions de ce monde sont illusoires.
  origin: Début de l'Ecclésiaste, dans la Vulgate.
  words: [vanitas]

- headword: nihil novi sub sole
  minLevel: 3
  literalMeaning: rien de nouveau sous le soleil
  child: Tout cela est déjà arrivé avant.
  text: Se dit d'une prétendue nouveauté, ou d'une situation qui ne change pas.
  origin: D'après l'Ecclésiaste.
  words: [nihil, novus, sub, sol]

- headword: tempus fugit
  minLevel: 2
  literalMeaning: le temps fuit
  child: Les heures passent très vite.
  text: Rappelle que le temps perdu ne revient pas. Se lit sur de nombreux cadrans solaires.
  origin: D'après Virgile, qui écrit « fugit inreparabile tempus » (Géorgiques, 3.284).
  words: [tempus, fugio]

- headword: pecunia non olet
  minLevel: 3
  literalMeaning: l'argent n'a pas d'odeur
  child: Certains se moquent de savoir d'où vient leur argent.
  text: Se dit d'un gain dont on préfère ignorer la provenance.
  origin: D'après une anecdote de Suétone sur Vespasien et son impôt sur l'urine.
  words: [pecunia, non, oleo]

- headword: ars longa, vita brevis
  minLevel: 4
  literalMeaning: l'art est long, la vie est courte
  child: Une vie ne suffit pas pour tout apprendre.
  text: La maîtrise d'un art demande plus de temps que n'en offre une existence.
  origin: Aphorisme d'Hippocrate, cité sous une autre forme par Sénèque (De la brièveté de la vie, 1.1).
  words: [ars, longus, vita, brevis]

- headword: dum spiro, spero
  minLevel: 3
  literalMeaning: tant que je respire, j'espère
  child: Tant qu'il y a de la vie, il y a de l'espoir.
  text: Devise de ceux qui refusent de se décourager.
  words: [dum, spiro, spero]

- headword: divide et impera
  minLevel: 4
  literalMeaning: divise et commande
  child: Fais se disputer les autres pour rester le chef.
  text: Maxime politique qui conseille de diviser pour régner.
  origin: Formule moderne, souvent appliquée à la politique de Rome.
  words: [divido, impero]

- headword: ora et labora
  minLevel: 3
  literalMeaning: prie et travaille
  child: Partage ta journée entre la prière et le travail.
  text: Résume l'idéal de vie des moines bénédictins.
  origin: Devise tardive, qui ne figure pas dans la règle de saint Benoît.
  words: [oro, laboro]

- headword: e pluribus unum
  minLevel: 3
  literalMeaning: de plusieurs, un seul
  child: Tous ensemble, nous ne faisons qu'un.
  text: Devise qui exprime l'union de plusieurs États en une nation.
  origin: Inscrite sur le grand sceau des États-Unis depuis 1782.
  words: [ex, multus, unus]

- headword: unus pro omnibus, omnes pro uno
  minLevel: 2
  literalMeaning: un pour tous, tous pour un
  child: Chacun aide le groupe, et le groupe aide chacun.
  text: Formule de solidarité, devise traditionnelle de la Suisse.
  words: [unus, pro, omnis]

- headword: in varietate concordia
  minLevel: 3
  literalMeaning: dans la variété, la concorde
  child: Nous sommes différents, mais nous nous entendons bien.
  text: Version latine de la devise de l'Union européenne, « Unie dans la diversité ».
  words: [in, varietas, concordia]

- headword: nec pluribus impar
  minLevel: 4
  literalMeaning: non inégal à plusieurs
  child: Comme le soleil, je suis au-dessus de tous.
  text: Devise d'interprétation discutée, qui présente le roi comme capable de gouverner plusieurs empires.
  origin: Devise de Louis XIV, associée à l'emblème du soleil.
  words: [multus, impar]

- headword: plus ultra
  minLevel: 4
  literalMeaning: plus loin
  child: Va toujours au-delà des limites connues.
  text: Devise de l'Espagne, qui invite à dépasser les bornes du monde connu.
  origin: Devise de Charles Quint, associée aux colonnes d'Hercule.
  words: [ultra]

- headword: a mari usque ad mare
  minLevel: 4
  literalMeaning: de la mer jusqu'à la mer
  child: D'un océan à l'autre.
  text: Devise du Canada, qui s'étend de l'Atlantique au Pacifique.
  origin: Tirée d'un psaume de la Vulgate.
  words: [mare, usque, ad]

- headword: semper fidelis
  minLevel: 3
  literalMeaning: toujours fidèle
  child: Je n'abandonnerai jamais les miens.
  text: Devise de loyauté, notamment celle de Saint-Malo et des marines américains.
  words: [semper, fidelis]

- headword: semper paratus
  minLevel: 3
  literalMeaning: toujours prêt
  child: On peut compter sur moi à tout moment.
  text: Devise de disponibilité, notamment celle des garde-côtes américains.
  words: [semper, paro]

- headword: nosce te ipsum
  minLevel: 3
  literalMeaning: connais-toi toi-même
  child: Apprends à savoir qui tu es vraiment.
  text: Invite à prendre conscience de sa nature et de ses limites.
  origin: Traduction d'une maxime grecque du temple de Delphes.
  words: [nosco, tu, ipse]

- headword: primum non nocere
  minLevel: 4
  literalMeaning: d'abord, ne pas nuire
  child: Quand on soigne, il faut avant tout éviter de faire du mal.
  text: Principe de prudence médicale, selon lequel le remède ne doit pas aggraver le mal.
  origin: Formule moderne, inspirée des écrits d'Hippocrate.
  words: [primus, non, noceo]

- headword: primum vivere, deinde philosophari
  minLevel: 4
  literalMeaning: d'abord vivre, ensuite philosopher
  child: Il faut avoir de quoi manger avant de réfléchir aux grandes questions.
  text: Les nécessités de l'existence passent avant les spéculations.
  words: [vivo, deinde, philosophor]

- headword: in cauda venenum
  minLevel: 4
  literalMeaning: dans la queue, le venin
  child: La méchanceté arrive tout à la fin.
  text: Se dit d'un propos aimable qui s'achève sur une pique.
  origin: Allusion au scorpion.
  words: [in, cauda, venenum]

- headword: in medio stat virtus
  minLevel: 4
  literalMeaning: la vertu se tient au milieu
  child: Le mieux, c'est ni trop ni trop peu.
  text: La bonne conduite se trouve à égale distance de deux excès.
  origin: Adage inspiré de la morale d'Aristote.
  words: [medius, sto, virtus]

- headword: de gustibus non est disputandum
  minLevel: 3
  literalMeaning: il ne faut pas discuter des goûts
  child: Chacun a le droit d'aimer ce qu'il veut.
  text: Les préférences personnelles ne se démontrent pas, et il est vain d'en débattre.
  words: [de, gustus, disputo]

- headword: de mortuis nihil nisi bonum
  minLevel: 5
  literalMeaning: des morts, rien sinon du bien
  child: On ne dit pas de mal de ceux qui sont morts.
  text: Invite à respecter la mémoire de ceux qui ne peuvent plus se défendre.
  origin: Traduction d'une maxime attribuée au sage grec Chilon.
  words: [morior, nihil, nisi, bonus]

- headword: asinus asinum fricat
  minLevel: 3
  literalMeaning: l'âne frotte l'âne
  child: Deux sots se font des compliments.
  text: Raille deux personnes qui échangent des éloges exagérés.
  words: [asinus, frico]

- headword: aquila non capit muscas
  minLevel: 3
  literalMeaning: l'aigle n'attrape pas les mouches
  child: Un grand personnage ne s'occupe pas des petites choses.
  text: Un esprit supérieur dédaigne les détails et les querelles mesquines.
  words: [aquila, capio, musca]

- headword: barba non facit philosophum
  minLevel: 3
  literalMeaning: la barbe ne fait pas le philosophe
  child: Avoir l'air savant ne suffit pas pour l'être.
  text: Il ne faut pas juger du savoir de quelqu'un sur son apparence.
  words: [barba, facio, philosophus]

- headword: fabricando fit faber
  minLevel: 3
  literalMeaning: c'est en forgeant qu'on devient forgeron
  child: On apprend en s'entraînant.
  text: Seule la pratique donne la maîtrise d'un métier.
  words: [fio, faber]

- headword: qualis pater, talis filius
  minLevel: 2
  literalMeaning: tel père, tel fils
  child: Les enfants ressemblent souvent à leurs parents.
  text: Se dit d'un enfant qui a les qualités ou les défauts de son père.
  words: [qualis, pater, talis, filius]

- headword: nulla dies sine linea
  minLevel: 3
  literalMeaning: pas un jour sans une ligne
  child: Entraîne-toi un peu chaque jour.
  text: Devise du travail régulier, chère aux écrivains comme Zola.
  origin: D'après ce que Pline l'Ancien rapporte du peintre Apelle.
  words: [nullus, dies, sine, linea]

- headword: qui scribit bis legit
  minLevel: 3
  literalMeaning: qui écrit lit deux fois
  child: Recopier aide à retenir.
  text: Précepte scolaire selon lequel on retient mieux ce que l'on écrit.
  words: [scribo, bis]

- headword: repetitio est mater studiorum
  minLevel: 3
  literalMeaning: la répétition est la mère des études
  child: Pour bien apprendre, il faut réviser souvent.
  text: Précepte scolaire qui fonde l'apprentissage sur la révision.
  words: [repetitio, mater, studium]

- headword: bis dat qui cito dat
  minLevel: 4
  literalMeaning: il donne deux fois, celui qui donne vite
  child: Un cadeau fait sans attendre fait deux fois plus plaisir.
  text: Un service a d'autant plus de prix qu'il est rendu promptement.
  origin: D'après une sentence de Publilius Syrus.
  words: [bis, do]

- headword: age quod agis
  minLevel: 4
  literalMeaning: fais ce que tu fais
  child: Concentre-toi sur ton travail.
  text: Invite à se donner tout entier à la tâche présente.
  words: [ago]

- headword: acta, non verba
  minLevel: 3
  literalMeaning: des actes, non des paroles
  child: Agis au lieu de parler.
  text: Devise qui réclame des réalisations plutôt que des promesses.
  words: [ago, non, verbum]

- headword: ubi bene, ibi patria
  minLevel: 4
  literalMeaning: où l'on est bien, là est la patrie
  child: Mon pays, c'est l'endroit où je suis heureux.
  text: Devise de celui qui préfère son bonheur à l'attachement au sol natal.
  origin: D'après un vers cité par Cicéron dans les Tusculanes.
  words: [ubi, bene, ibi, patria]

- headword: nomen est omen
  minLevel: 4
  literalMeaning: le nom est un présage
  child: Le nom de quelqu'un annonce parfois ce qu'il deviendra.
  text: Se dit d'une personne dont le nom s'accorde avec le métier ou le destin.
  origin: D'après un jeu de mots de Plaute.
  words: [nomen, omen]

- headword: manus manum lavat
  minLevel: 4
  literalMeaning: une main lave l'autre
  child: Tu m'aides, et je t'aide à mon tour.
  text: Se dit d'un échange de services, parfois peu honnête.
  origin: Proverbe cité par Pétrone et dans l'Apocoloquintose.
  words: [manus, lavo]

- headword: do ut des
  minLevel: 5
  literalMeaning: je donne pour que tu donnes
  child: Je t'offre quelque chose, mais j'attends un cadeau en retour.
  text: Principe de réciprocité, par lequel on résume souvent les rapports des Romains avec leurs dieux.
  origin: Formule du droit romain des contrats.
  words: [do, ut]

- headword: vulnerant omnes, ultima necat
  minLevel: 4
  literalMeaning: toutes blessent, la dernière tue
  child: Chaque heure qui passe nous rapproche de la fin.
  text: Rappelle, en parlant des heures, que la vie s'use à chaque instant.
  origin: Inscription de cadrans solaires.
  words: [vulnero, omnis, neco]

- headword: sol lucet omnibus
  minLevel: 2
  literalMeaning: le soleil luit pour tous
  child: Tout le monde a droit aux bonnes choses de la nature.
  text: Certains biens appartiennent à tous, et chacun peut avoir sa chance.
  origin: D'après le Satiricon de Pétrone.
  words: [sol, luceo, omnis]

- headword: post tenebras lux
  minLevel: 3
  literalMeaning: après les ténèbres, la lumière
  child: Les beaux jours reviennent après les moments sombres.
  text: Formule d'espérance, devise de Genève depuis la Réforme.
  origin: D'après le livre de Job.
  words: [post, tenebrae, lux]

- headword: scientia potentia est
  minLevel: 4
  literalMeaning: le savoir est un pouvoir
  child: Plus tu sais de choses, plus tu es fort.
  text: La connaissance donne les moyens d'agir sur le monde.
  origin: Formule associée au philosophe Francis Bacon.
  words: [scientia, potentia]

- headword: ars gratia artis
  minLevel: 4
  literalMeaning: l'art pour l'art
  child: On crée de belles choses juste parce qu'elles sont belles.
  text: Affirme que l'art n'a pas d'autre but que lui-même.
  origin: Latin moderne, devise du studio de cinéma Metro-Goldwyn-Mayer.
  words: [ars, gratia]

- headword: castigat ridendo mores
  minLevel: 4
  literalMeaning: elle corrige les mœurs en riant
  child: Le théâtre nous corrige en nous faisant rire de nos défauts.
  text: Devise de la comédie, qui prétend instruire en amusant.
  origin: Attribuée au poète Jean de Santeul, au XVIIe siècle.
  words: [castigo, rideo, mos]

- headword: amicus Plato, sed magis amica veritas
  minLevel: 5
  literalMeaning: Platon m'est cher, mais la vérité m'est plus chère
  child: Je préfère dire ce qui est vrai, même contre un ami.
  text: Aucune autorité, si respectée soit-elle, ne doit l'emporter sur la vérité.
  origin: D'après un passage de l'Éthique à Nicomaque d'Aristote.
  words: [amicus, magis, veritas]

- headword: sutor, ne ultra crepidam
  minLevel: 5
  literalMeaning: cordonnier, pas plus haut que la sandale
  child: Ne juge pas ce que tu ne connais pas.
  text: Rappelle à l'ordre celui qui se prononce hors de sa compétence.
  origin: D'après un mot du peintre Apelle, rapporté par Pline l'Ancien.
  words: [sutor, ultra, crepida]

- headword: margaritas ante porcos
  minLevel: 4
  literalMeaning: des perles devant les porcs
  child: Une belle chose offerte à quelqu'un qui s'en moque.
  text: Se dit de ce qui est donné à des gens incapables de l'apprécier.
  origin: Évangile de Matthieu, dans la Vulgate.
  words: [margarita, ante, porcus]

- headword: nemo propheta in patria
  minLevel: 4
  literalMeaning: nul n'est prophète en son pays
  child: On est souvent moins admiré chez soi qu'ailleurs.
  text: Le mérite est rarement reconnu par les proches.
  origin: D'après l'Évangile de Luc.
  words: [nemo, patria]

- headword: vox clamantis in deserto
  minLevel: 5
  literalMeaning: la voix de celui qui crie dans le désert
  child: Quelqu'un qui avertit les autres sans être écouté.
  text: Se dit d'une mise en garde que personne n'entend.
  origin: Parole d'Isaïe, appliquée à Jean-Baptiste par les Évangiles.
  words: [vox, clamo]

- headword: abyssus abyssum invocat
  minLevel: 5
  literalMeaning: l'abîme appelle l'abîme
  child: Une bêtise en entraîne une autre.
  text: Une faute ou un malheur en amène de nouveaux.
  origin: Tiré d'un psaume de la Vulgate.
  words: [invoco]

- headword: beati pauperes spiritu
  minLevel: 4
  literalMeaning: heureux les pauvres en esprit
  child: Heureux ceux qui ont un cœur simple.
  text: Éloge de l'humilité, souvent détourné pour railler un sot satisfait.
  origin: Première des Béatitudes, dans l'Évangile de Matthieu.
  words: [beatus, pauper, spiritus]

- headword: vae soli
  minLevel: 5
  literalMeaning: malheur à l'homme seul
  child: C'est dur de n'avoir personne pour nous aider.
  text: Déplore la faiblesse de celui qui reste sans appui.
  origin: Tiré de l'Ecclésiaste.
  words: [vae, solus]

- headword: oculum pro oculo, dentem pro dente
  minLevel: 4
  literalMeaning: œil pour œil, dent pour dent
  child: Le coupable subit le même mal que celui qu'il a fait.
  text: Formule de la loi du talion, qui égale la peine au dommage.
  origin: Livre de l'Exode, dans la Vulgate.
  words: [oculus, pro, dens]

- headword: reddite Caesari quae sunt Caesaris
  minLevel: 4
  literalMeaning: rendez à César ce qui est à César
  child: Il faut reconnaître à chacun ce qui lui appartient.
  text: Invite à attribuer un mérite à son auteur, ou à distinguer le politique du religieux.
  origin: D'après une parole de Jésus sur l'impôt, dans les Évangiles.
  words: [reddo]

- headword: in hoc signo vinces
  minLevel: 4
  literalMeaning: par ce signe, tu vaincras
  child: Cet emblème te donnera la victoire.
  text: Se dit d'un symbole ou d'une cause dont on attend le succès.
  origin: Version latine des mots que Constantin aurait vus dans le ciel avec une croix.
  words: [in, signum, vinco]

- headword: ad majorem Dei gloriam
  minLevel: 5
  literalMeaning: pour la plus grande gloire de Dieu
  child: Tout ce que l'on fait est offert à Dieu.
  text: Devise des jésuites, abrégée en A. M. D. G.
  words: [ad, magnus, deus, gloria]

- headword: pax vobiscum
  minLevel: 4
  literalMeaning: la paix soit avec vous
  child: Je vous souhaite de vivre en paix.
  text: Salutation religieuse, parfois reprise pour apaiser une querelle.
  origin: Formule de la liturgie chrétienne.
  words: [pax, vos]

- headword: ite, missa est
  minLevel: 5
  literalMeaning: allez, c'est le renvoi
  child: C'est terminé, vous pouvez partir.
  text: Formule de congé ; au figuré, signifie que tout est dit.
  origin: Paroles qui concluent la messe en latin.
  words: [mitto]

- headword: in saecula saeculorum
  minLevel: 5
  literalMeaning: dans les siècles des siècles
  child: Jusqu'à la fin des temps.
  text: Marque une durée sans fin.
  origin: Conclusion de nombreuses prières chrétiennes.
  words: [in, saeculum]

- headword: felix culpa
  minLevel: 5
  literalMeaning: heureuse faute
  child: Une erreur qui finit par apporter du bien.
  text: Se dit d'une faute dont les conséquences se révèlent heureuses.
  origin: Le chant pascal de l'Exsultet nomme ainsi le péché d'Adam.
  words: [felix, culpa]

- headword: ultima ratio
  minLevel: 5
  literalMeaning: le dernier argument
  child: Le dernier moyen, quand tout le reste a échoué.
  text: Dernier recours, en particulier l'emploi de la force.
  origin: Louis XIV fit graver sur ses canons ultima ratio regum, « le dernier argument des rois ».
  words: [ratio]

- headword: aut Caesar aut nihil
  minLevel: 5
  literalMeaning: ou César, ou rien
  child: Je veux être le premier, sinon rien.
  text: Devise d'une ambition qui refuse tout compromis.
  origin: Devise attribuée à César Borgia.
  words: [aut, nihil]

- headword: natura abhorret a vacuo
  minLevel: 4
  literalMeaning: la nature a horreur du vide
  child: Une place libre est vite occupée.
  text: Principe de l'ancienne physique, combattu par Pascal. Au figuré, une place vacante ne le reste pas.
  origin: Adage inspiré d'Aristote.
  words: [natura, abhorreo, vacuus]

- headword: natura non facit saltus
  minLevel: 5
  literalMeaning: la nature ne fait pas de sauts
  child: Dans la nature, tout change petit à petit.
  text: Principe de continuité, selon lequel les êtres et les phénomènes varient par degrés.
  origin: Adage repris par Leibniz, Linné et Darwin.
  words: [natura, non, facio]

- headword: similia similibus curantur
  minLevel: 6
  literalMeaning: les semblables sont soignés par les semblables
  child: L'idée de soigner un mal par ce qui lui ressemble.
  text: Principe dont se réclame l'homéopathie, sans validation scientifique.
  origin: Formule associée au médecin Samuel Hahnemann.
  words: [similis, curo]

- headword: finis coronat opus
  minLevel: 4
  literalMeaning: la fin couronne l'œuvre
  child: C'est en terminant un travail qu'on le réussit.
  text: Une entreprise ne se juge qu'une fois achevée.
  words: [finis, corono, opus]

- headword: ex ungue leonem
  minLevel: 5
  literalMeaning: à la griffe, le lion
  child: Un petit détail suffit pour reconnaître un grand artiste.
  text: Un seul trait révèle la main d'un maître.
  origin: Proverbe d'origine grecque.
  words: [ex, unguis, leo]

- headword: tarde venientibus ossa
  minLevel: 3
  literalMeaning: pour ceux qui viennent tard, les os
  child: Les retardataires n'ont que les restes.
  text: Se dit à celui qui manque un repas ou une bonne affaire par son retard.
  words: [tardus, venio]

- headword: plenus venter non studet libenter
  minLevel: 3
  literalMeaning: un ventre plein n'étudie pas volontiers
  child: On travaille mal quand on a trop mangé.
  text: Dicton d'écolier qui recommande la sobriété à qui veut étudier.
  words: [plenus, venter, studeo, libenter]

- headword: doctus cum libro
  minLevel: 5
  literalMeaning: savant avec un livre
  child: Il ne sait rien sans regarder dans son livre.
  text: Raille celui qui étale une science empruntée.
  words: [doctus, liber#2]

- headword: timeo hominem unius libri
  minLevel: 5
  literalMeaning: je crains l'homme d'un seul livre
  child: Méfie-toi de celui qui n'a lu qu'un livre.
  text: Se dit d'un adversaire qui possède à fond son sujet ou, plus souvent aujourd'hui, d'un esprit borné.
  origin: Attribué à Thomas d'Aquin.
  words: [timeo, homo, unus, liber#2]

- headword: hodie mihi, cras tibi
  minLevel: 4
  literalMeaning: aujourd'hui à moi, demain à toi
  child: Ce qui m'arrive t'arrivera un jour aussi.
  text: Rappelle que nul n'échappe au malheur ni à la mort.
  origin: Inscription funéraire.
  words: [hodie, ego, cras, tu]

- headword: uti, non abuti
  minLevel: 4
  literalMeaning: user, ne pas abuser
  child: Profite des bonnes choses sans exagérer.
  text: Maxime de modération dans l'usage des biens et des plaisirs.
  words: [utor, abutor]

- headword: non multa, sed multum
  minLevel: 5
  literalMeaning: non pas beaucoup de choses, mais beaucoup
  child: Mieux vaut apprendre peu de choses, mais à fond.
  text: Préfère l'approfondissement à la dispersion.
  origin: D'après un conseil de Pline le Jeune sur la lecture.
  words: [multus, sed]

- headword: hic sunt leones
  minLevel: 3
  literalMeaning: ici sont les lions
  child: Au-delà commence un pays inconnu et dangereux.
  text: Signale un domaine inexploré, où l'on s'aventure à ses risques.
  origin: Mention que la tradition prête aux anciennes cartes.
  words: [hic#2, sum, leo]

- headword: si vis amari, ama
  minLevel: 3
  literalMeaning: si tu veux être aimé, aime
  child: Pour avoir des amis, commence par en être un.
  text: L'affection s'obtient en la donnant.
  origin: Maxime d'Hécaton citée par Sénèque (Lettres à Lucilius, 9.6).
  words: [si, volo, amo]

- headword: docendo discimus
  minLevel: 4
  literalMeaning: en enseignant, nous apprenons
  child: Expliquer aux autres aide à mieux comprendre.
  text: Celui qui transmet un savoir l'approfondit lui-même.
  origin: D'après Sénèque (Lettres à Lucilius, 7.8).
  words: [doceo, disco]

- headword: non scholae, sed vitae discimus
  minLevel: 3
  literalMeaning: nous apprenons non pour l'école, mais pour la vie
  child: Ce que tu apprends en classe te servira toujours.
  text: Devise scolaire qui donne à l'étude un but plus large que les examens.
  origin: Inversion d'un reproche de Sénèque (Lettres à Lucilius, 106.12).
  words: [schola, vita, disco]

- headword: gloria in excelsis Deo
  minLevel: 2
  literalMeaning: gloire à Dieu au plus haut des cieux
  child: Le chant des anges, que l'on entend à Noël.
  text: Début d'un hymne de la messe, et refrain du chant Les Anges dans nos campagnes.
  origin: D'après le chant des anges dans l'Évangile de Luc.
  words: [gloria, excelsus, deus]

- headword: sursum corda
  minLevel: 4
  literalMeaning: en haut les cœurs
  child: Allons, courage !
  text: Invite à reprendre courage ou à élever ses pensées.
  origin: Parole du prêtre dans la messe latine.
  words: [sursum, cor]

- headword: gaudeamus igitur
  minLevel: 4
  literalMeaning: réjouissons-nous donc
  child: Amusons-nous tant que nous sommes jeunes !
  text: Appel à profiter de la jeunesse.
  origin: Premiers mots d'un chant traditionnel des étudiants européens.
  words: [gaudeo, igitur]

- headword: consummatum est
  minLevel: 5
  literalMeaning: c'est accompli
  child: Tout est fini.
  text: Se dit d'un dénouement douloureux et sans retour.
  origin: Dernière parole de Jésus en croix, dans l'Évangile de Jean.
  words: [consummo]

- headword: omnes viae Romam ducunt
  minLevel: 1
  literalMeaning: toutes les routes mènent à Rome
  child: Il y a plusieurs façons d'arriver au même but.
  text: Des moyens différents peuvent conduire au même résultat.
  origin: Version latine d'un proverbe d'origine médiévale.
  words: [omnis, via, duco]

- headword: sic semper tyrannis
  minLevel: 5
  literalMeaning: ainsi toujours aux tyrans
  child: Voilà ce qui attend les chefs injustes.
  text: Promet la chute à ceux qui abusent du pouvoir.
  origin: Devise de l'État de Virginie.
  words: [sic, semper, tyrannus]

- headword: nemo me impune lacessit
  minLevel: 5
  literalMeaning: personne ne me provoque impunément
  child: Qui s'y frotte s'y pique.
  text: Avertit qu'aucune attaque ne restera sans réponse.
  origin: Devise de l'ordre écossais du Chardon.
  words: [nemo, impune, lacesso]
