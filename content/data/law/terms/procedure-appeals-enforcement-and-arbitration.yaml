- headword: opposition
  domain: procedure
  minLevel: 5
  plain: Recours qui permet à une personne jugée en son absence de faire rejuger l'affaire par le même tribunal.
  licence: Recours ordinaire par lequel la partie défaillante demande la rétractation d'un jugement rendu par défaut. L'affaire revient, en fait et en droit, devant la même juridiction.
  otherSenses: [{ domain: civil, text: "Acte par lequel une personne fait obstacle à une opération, telle qu'un mariage, un partage ou le paiement d'un chèque." }]
  articles: [cpc 571]
  contrasts: [appel, tierce opposition]
  related: [jugement par défaut, voie de recours]
- headword: déclaration d'appel
  domain: procedure
  minLevel: 5
  plain: Document déposé pour annoncer que l'on conteste un jugement et qu'on veut le faire réexaminer.
  licence: Acte remis au greffe par lequel une partie saisit la juridiction du second degré. Il désigne la décision attaquée et, en principe, les chefs critiqués.
  articles: [cpc 901]
  related: [appel, effet dévolutif]
- headword: demande nouvelle
  domain: procedure
  minLevel: 6
  plain: Réclamation présentée pour la première fois en appel, et en principe refusée pour cette raison.
  licence: Prétention soumise à la cour d'appel sans l'avoir été au premier juge et ne tendant pas aux mêmes fins. Elle est irrecevable, sauf exceptions telles que la compensation.
  articles: [cpc 564, cpc 565]
  contrasts: [moyen nouveau]
  related: [appel]
- headword: effet dévolutif
  domain: procedure
  minLevel: 5
  plain: Conséquence de l'appel qui transmet l'affaire à la cour pour qu'elle rejuge les points contestés.
  licence: Transmission du litige, en fait et en droit, à la juridiction du second degré. Limitée aux chefs critiqués, elle s'opère pour le tout si l'annulation du jugement est demandée.
  articles: [cpc 561, cpc 562]
  contrasts: [effet suspensif, évocation]
  related: [tantum devolutum quantum appellatum]
- headword: effet suspensif
  domain: procedure
  minLevel: 5
  plain: Conséquence de certains recours qui empêche d'appliquer la décision tant qu'ils ne sont pas jugés.
  licence: Obstacle mis à l'exécution d'une décision par un recours ou par le délai pour l'exercer. En matière civile, il est largement neutralisé par l'exécution provisoire de droit.
  articles: [cpc 539]
  contrasts: [effet dévolutif]
  related: [exécution provisoire]
- headword: appel incident
  domain: procedure
  minLevel: 5
  plain: Riposte de celui qui, voyant son adversaire contester un jugement, le conteste à son tour.
  licence: Recours formé par l'intimé, en réponse au recours principal, pour faire réformer le jugement à son avantage. Il peut viser l'appelant ou d'autres intimés.
  articles: [cpc 548]
  related: [appel provoqué, appel, intimé]
- headword: appel provoqué
  domain: procedure
  minLevel: 6
  plain: Recours qui, en réaction à un autre, fait venir devant la cour un plaideur du premier procès resté à l'écart.
  licence: Recours suscité par un autre et formé par ou contre une partie de première instance qui n'avait pas été intimée. Il reconstitue le litige devant la cour.
  articles: [cpc 549]
  related: [appel incident, appel]
- headword: appel-nullité
  domain: procedure
  minLevel: 6
  plain: Recours de secours contre un juge qui a dépassé ses pouvoirs, quand la loi n'en prévoit aucun autre.
  licence: Recours prétorien permettant, lorsque la loi ferme ou diffère toute autre voie, de faire anéantir par la cour un jugement entaché d'excès de pouvoir.
  related: [appel, excès de pouvoir]
- headword: arrêt de rejet
  domain: procedure
  minLevel: 5
  plain: Décision de la Cour de cassation qui donne tort à l'auteur du recours et maintient le jugement attaqué.
  licence: Décision par laquelle la Cour de cassation écarte un pourvoi dont aucun moyen n'est accueilli. La décision attaquée subsiste et devient en principe irrévocable.
  contrasts: [cassation]
  related: [pourvoi en cassation, arrêt]
- headword: cassation
  domain: procedure
  minLevel: 4
  plain: Annulation d'une décision par la plus haute juridiction, parce que le droit a été mal appliqué.
  licence: Anéantissement total ou partiel, par une juridiction suprême, d'une décision en dernier ressort non conforme au droit. L'affaire est en principe renvoyée à des juges du fond.
  articles: [cpc 625]
  contrasts: [infirmation, arrêt de rejet]
  related: [pourvoi en cassation, cassation sans renvoi]
- headword: cassation sans renvoi
  domain: procedure
  minLevel: 6
  plain: Annulation d'une décision par la plus haute cour, qui termine l'affaire sans la confier à d'autres juges.
  licence: Censure mettant fin au procès, parce qu'il ne reste rien à juger ou que la juridiction suprême règle elle-même le fond du litige.
  articles: [coj L411-3]
  related: [cassation]
- headword: juridiction de renvoi
  domain: procedure
  minLevel: 5
  plain: Tribunal ou cour chargé de rejuger une affaire après l'annulation de la décision par la Cour de cassation.
  licence: Juge du fond désigné pour statuer à nouveau après une cassation. Il peut résister à la solution de droit retenue, sauf si elle émane de l'assemblée plénière.
  articles: [coj L431-4]
  related: [cassation, juge du fond]
- headword: violation de la loi
  domain: procedure
  minLevel: 5
  plain: Erreur d'un juge qui a mal compris une règle ou ne l'a pas appliquée comme il fallait.
  licence: Cas d'ouverture à cassation tenant à la fausse interprétation, à la fausse application ou au refus d'application d'une règle de droit.
  otherSenses: [{ domain: administrative, text: "Illégalité interne d'un acte administratif dont le contenu ou les motifs méconnaissent une norme supérieure." }]
  contrasts: [défaut de base légale]
  related: [cas d'ouverture, erreur de droit]
- headword: défaut de base légale
  domain: procedure
  minLevel: 5
  plain: Faiblesse d'un jugement qui ne décrit pas assez les faits pour qu'on vérifie la bonne application de la règle.
  licence: Cas d'ouverture tenant à des constatations de fait insuffisantes pour permettre à la Cour de cassation de contrôler l'application du droit. Il constitue un vice de fond.
  synonyms: [manque de base légale]
  contrasts: [défaut de motifs, violation de la loi]
  related: [cas d'ouverture]
- headword: défaut de motifs
  domain: procedure
  minLevel: 5
  plain: Vice d'un jugement qui ne donne aucune explication, ou des explications qui se contredisent.
  licence: Vice de forme d'une décision dépourvue de justification, auquel sont assimilées la contradiction des raisons de fait et l'absence de réponse aux conclusions.
  articles: [cpc 455]
  contrasts: [défaut de base légale]
  related: [motivation des jugements, cas d'ouverture]
- headword: moyen nouveau
  domain: procedure
  minLevel: 6
  plain: Argument présenté pour la première fois à l'occasion d'un recours.
  licence: Fondement de fait ou de droit qui n'avait pas été soumis aux juges précédents. Admis en appel, il est en principe irrecevable devant la Cour de cassation.
  articles: [cpc 563, cpc 619]
  contrasts: [demande nouvelle]
  related: [moyen de pur droit, moyens]
- headword: moyen de pur droit
  domain: procedure
  minLevel: 6
  plain: Argument uniquement juridique, qui ne demande d'examiner aucun fait supplémentaire.
  licence: Argument juridique ne supposant aucun fait autre que ceux constatés par la décision attaquée. Il peut être invoqué pour la première fois en cassation, ou relevé d'office.
  articles: [cpc 619, cpc 620]
  related: [moyen nouveau]
- headword: motif surabondant
  domain: procedure
  minLevel: 6
  plain: Raison donnée en plus par un juge, dont sa décision n'avait pas besoin pour tenir.
  licence: Raison non nécessaire au soutien d'une décision déjà justifiée par ailleurs. Même erronée, elle n'entraîne pas la cassation.
  articles: [cpc 620]
  related: [obiter dictum, motifs]
- headword: mémoire ampliatif
  domain: procedure
  minLevel: 6
  plain: Document où l'auteur d'un recours en cassation développe ses critiques contre la décision.
  licence: Écrit du demandeur au pourvoi exposant ses moyens de cassation. En matière civile avec représentation obligatoire, il doit être déposé dans les quatre mois, à peine de déchéance.
  articles: [cpc 978]
  related: [pourvoi en cassation]
- headword: appréciation souveraine
  domain: procedure
  minLevel: 5
  plain: Pouvoir des tribunaux et des cours d'appel d'évaluer les faits sans être contrôlés par la Cour de cassation.
  licence: Pouvoir des juges du fond de constater les faits et de peser les preuves hors du contrôle de cassation. Il ne les dispense pas de motiver et n'autorise pas la dénaturation.
  related: [juge du fond, dénaturation]
- headword: interjeter
  kind: verb
  domain: procedure
  minLevel: 5
  plain: Faire appel d'un jugement pour que l'affaire soit réexaminée par une cour.
  licence: Former un appel contre une décision de première instance. Le verbe ne s'emploie pas pour le recours en cassation, où l'on dit se pourvoir.
  related: [appel, appelant]
- headword: pourvoi dans l'intérêt de la loi
  domain: procedure
  minLevel: 6
  plain: Recours qui fait corriger une erreur de droit pour le principe, sans rien changer pour les plaideurs.
  licence: Recours du procureur général près la Cour de cassation contre une décision illégale que les parties n'ont pas attaquée. La censure, purement doctrinale, reste sans effet entre elles.
  related: [pourvoi en cassation]
- headword: saisine pour avis
  domain: procedure
  minLevel: 6
  plain: Question posée par un tribunal à la Cour de cassation sur un point de droit nouveau, avant de juger.
  licence: Consultation de la Cour de cassation par un juge sur une question de droit nouvelle, sérieusement difficile et commune à de nombreux litiges. La réponse ne le lie pas.
  articles: [coj L441-1]
  related: [Cour de cassation, avis contentieux]
- headword: jugement en premier ressort
  domain: procedure
  minLevel: 5
  plain: Décision d'un tribunal contre laquelle on a le droit de faire appel.
  licence: Décision d'une juridiction du premier degré susceptible d'appel. Tel est le principe, notamment lorsque la demande est indéterminée ou dépasse un certain montant.
  contrasts: [jugement en dernier ressort]
  related: [taux de ressort, jugement]
- headword: jugement en dernier ressort
  domain: procedure
  minLevel: 5
  plain: Décision contre laquelle on ne peut pas faire appel, par exemple parce que la somme en jeu est faible.
  licence: Décision insusceptible d'appel, soit qu'elle émane du second degré, soit que la loi ferme cette voie. Elle peut faire l'objet d'un pourvoi en cassation.
  articles: [cpc 605]
  contrasts: [jugement en premier ressort]
  related: [taux de ressort, jugement]
- headword: recours en révision
  domain: procedure
  minLevel: 5
  plain: Moyen de faire rejuger une affaire civile terminée quand on découvre que le juge a été trompé.
  licence: Voie extraordinaire de rétractation d'un jugement civil passé en force de chose jugée, ouverte en cas de fraude, de rétention de pièces décisives ou de fausses preuves.
  articles: [cpc 593, cpc 595]
  related: [révision, voie de recours]
- headword: prise à partie
  domain: procedure
  minLevel: 7
  plain: Procédure rare pour obtenir réparation d'une faute très grave commise par un juge qui n'est pas de métier.
  licence: Action en responsabilité fondée sur le dol, la fraude, la faute lourde ou le déni de justice d'un juge non professionnel. Elle requiert une autorisation, et l'État répond des condamnations.
  articles: [coj L141-3]
  related: [déni de justice]
- headword: infirmation
  domain: procedure
  minLevel: 5
  plain: Décision d'une cour d'appel qui modifie ou renverse le premier jugement.
  licence: Remise en cause totale ou partielle d'un jugement par la juridiction du second degré, qui lui substitue sa propre décision. Elle oblige à restituer ce qui avait été perçu.
  contrasts: [cassation]
  related: [appel, réformation]
- headword: évocation
  domain: procedure
  minLevel: 6
  plain: Possibilité pour une cour d'appel de trancher aussi des points que le premier tribunal n'avait pas jugés.
  licence: Faculté pour la cour d'appel, dans certains cas, de statuer sur des points non jugés en première instance afin de donner au litige une solution définitive.
  articles: [cpc 568]
  contrasts: [effet dévolutif]
  related: [double degré de juridiction]
- headword: cas d'ouverture
  domain: procedure
  minLevel: 5
  plain: Chacun des types de reproches qui permettent d'attaquer une décision, notamment en cassation.
  licence: Catégorie de griefs pouvant fonder un pourvoi ou un autre recours à causes limitées. La notion sert aussi à classer les moyens du recours pour excès de pouvoir.
  related: [violation de la loi, défaut de base légale, dénaturation]
- headword: dénaturation
  domain: procedure
  minLevel: 5
  plain: Erreur d'un juge qui fait dire à un document parfaitement clair autre chose que ce qu'il dit.
  licence: Méconnaissance par les juges du fond du sens clair et précis d'un écrit. Limite à leur pouvoir souverain d'interprétation, elle donne ouverture à cassation.
  articles: [civ 1192]
  related: [cas d'ouverture, appréciation souveraine]
- headword: saisie
  domain: procedure
  minLevel: 3
  plain: Fait de bloquer ou de prendre légalement les biens de quelqu'un, souvent parce qu'il ne paie pas ses dettes.
  licence: Mesure plaçant un bien sous main de justice et le rendant indisponible, pour préserver les droits d'un créancier ou le payer.
  otherSenses: [{ domain: criminal, text: "Placement sous main de justice d'un objet utile à la preuve ou d'un bien susceptible de confiscation." }]
  related: [saisie-vente, saisie conservatoire, exécution forcée]
- headword: saisie-attribution
  domain: procedure
  minLevel: 5
  plain: Procédure qui permet à un créancier de se payer directement sur le compte bancaire de son débiteur.
  licence: Voie d'exécution transférant immédiatement au créancier muni d'un titre exécutoire la créance de somme d'argent que son débiteur détient sur un tiers. Elle se conteste dans le mois de sa dénonciation.
  articles: [cpce L211-1, cpce L211-2]
  contrasts: [saisie-vente, saisie conservatoire]
  related: [tiers saisi, saisie]
- headword: saisie-vente
  domain: procedure
  minLevel: 5
  plain: Procédure par laquelle les meubles d'un débiteur sont bloqués puis cédés pour payer sa dette.
  licence: Voie d'exécution portant sur les meubles corporels du débiteur, dont le prix désintéressera le créancier. Le débiteur dispose d'un mois pour les céder à l'amiable avant les enchères.
  articles: [cpce L221-1]
  contrasts: [saisie-attribution, saisie-appréhension]
  related: [saisie]
- headword: saisie immobilière
  domain: procedure
  minLevel: 4
  plain: Procédure qui fait vendre la maison ou le terrain d'une personne pour rembourser ses dettes.
  licence: Voie d'exécution tendant à la vente d'un fonds bâti ou non du débiteur ou d'un tiers acquéreur, puis à la distribution du prix. Elle débute par un commandement publié.
  articles: [cpce L311-1]
  related: [audience d'orientation, adjudication, saisie]
- headword: saisie des rémunérations
  domain: procedure
  minLevel: 4
  plain: Prélèvement forcé d'une partie de la paie de quelqu'un pour rembourser ses dettes.
  licence: Voie d'exécution par laquelle un créancier fait retenir par l'employeur une fraction du salaire de son débiteur, selon un barème progressif. Un minimum vital reste toujours disponible.
  variants: [saisie sur salaire]
  related: [saisie, tiers saisi]
- headword: saisie-appréhension
  domain: procedure
  minLevel: 6
  plain: Procédure pour récupérer de force un objet que quelqu'un a été condamné à livrer ou à rendre.
  licence: Voie d'exécution en nature permettant au créancier muni d'un titre exécutoire de se faire remettre le meuble corporel qui doit lui être livré ou restitué.
  articles: [cpce L222-1]
  contrasts: [saisie-revendication, saisie-vente]
  related: [saisie]
- headword: saisie-revendication
  domain: procedure
  minLevel: 6
  plain: Blocage provisoire d'un objet que l'on réclame, pour qu'il ne disparaisse pas avant d'être rendu.
  licence: Mesure conservatoire rendant indisponible un meuble corporel dans l'attente de sa remise à celui qui paraît fondé à en exiger la délivrance ou la restitution.
  articles: [cpce L222-2]
  contrasts: [saisie-appréhension]
  related: [mesure conservatoire, saisie]
- headword: formule exécutoire
  domain: procedure
  minLevel: 5
  plain: Phrase officielle ajoutée à un jugement, qui ordonne aux autorités d'aider à le faire appliquer.
  licence: Mention apposée sur la copie d'un jugement ou d'un acte notarié, par laquelle la République ordonne aux commissaires de justice et à la force publique d'en assurer la mise en œuvre.
  articles: [cpc 502]
  related: [titre exécutoire]
- headword: tiers saisi
  domain: procedure
  minLevel: 5
  plain: Banque, employeur ou autre personne chez qui un créancier vient bloquer l'argent dû à son débiteur.
  licence: Personne qui doit une somme au débiteur ou détient ses biens, et entre les mains de laquelle la mesure est pratiquée. Elle doit déclarer l'étendue de ses obligations.
  related: [saisie-attribution]
- headword: exécution forcée
  domain: procedure
  minLevel: 4
  plain: Recours à la contrainte légale contre celui qui ne fait pas de lui-même ce qu'il doit.
  licence: Réalisation d'une obligation par les voies de contrainte légales, contre un débiteur défaillant. Elle suppose un titre exécutoire et porte en principe sur les biens.
  articles: [cpce L111-1]
  related: [saisie, titre exécutoire, exécution forcée en nature]
- headword: audience d'orientation
  domain: procedure
  minLevel: 6
  plain: Séance où le juge décide si un logement saisi sera vendu à l'amiable ou aux enchères.
  licence: Étape de la saisie immobilière où le juge vérifie les conditions de la poursuite, tranche les contestations et choisit entre vente amiable et forcée. L'expression désigne aussi le premier appel d'une affaire en procédure écrite.
  related: [saisie immobilière]
- headword: commandement de payer
  domain: procedure
  minLevel: 5
  plain: Dernier ordre de régler une dette, remis par un commissaire de justice avant des mesures plus dures.
  licence: Acte de commissaire de justice sommant un débiteur de s'acquitter sous peine de saisie. En matière de bail, il précède aussi le jeu de la clause résolutoire.
  contrasts: [injonction de payer]
  related: [mise en demeure, saisie-vente]
- headword: surenchère
  domain: procedure
  minLevel: 6
  plain: Offre d'un prix plus élevé faite juste après une vente publique, qui oblige à la recommencer.
  licence: Offre supérieure d'au moins un dixième au prix d'adjudication d'un immeuble, provoquant sa remise en vente. Après une saisie, elle est formée par avocat dans les dix jours.
  related: [adjudication]
- headword: mesure conservatoire
  domain: procedure
  minLevel: 5
  plain: Toute précaution prise sur les biens d'un débiteur pour qu'il ne les fasse pas disparaître avant le jugement.
  licence: Saisie ou sûreté provisoire protégeant une créance qui paraît fondée en son principe et dont le recouvrement est menacé. Elle requiert en principe l'autorisation d'un juge.
  articles: [cpce L511-1]
  related: [saisie conservatoire, sûreté judiciaire]
- headword: expulsion
  domain: procedure
  minLevel: 3
  plain: Fait d'obliger quelqu'un à quitter un logement qu'il n'a pas ou plus le droit d'occuper.
  licence: Évacuation forcée de l'occupant sans droit d'un immeuble, en principe sur décision de justice et après commandement de quitter les lieux. Pour les logements, elle est en principe suspendue durant la trêve hivernale.
  otherSenses: [{ domain: international, text: "Mesure de police éloignant du territoire un étranger dont la présence menace gravement l'ordre public." }]
  articles: [cpce L411-1]
  related: [concours de la force publique]
- headword: saisie conservatoire
  domain: procedure
  minLevel: 5
  plain: Blocage provisoire de l'argent ou des meubles d'un débiteur, en attendant qu'il soit condamné à payer.
  licence: Mesure provisoire rendant indisponibles des biens mobiliers du débiteur pour garantir une créance de somme d'argent menacée. Elle se convertit en voie d'exécution une fois le titre obtenu.
  articles: [cpce L521-1]
  contrasts: [sûreté judiciaire, saisie-attribution]
  related: [mesure conservatoire, saisie]
- headword: concours de la force publique
  domain: procedure
  minLevel: 5
  plain: Aide de la police ou de la gendarmerie pour faire appliquer un jugement.
  licence: Assistance policière que l'État doit prêter à l'exécution des titres exécutoires. Son refus, même justifié par l'ordre public, ouvre droit à réparation (Couitéas, 1923).
  articles: [cpce L153-1]
  related: [expulsion, exécution forcée]
- headword: sûreté judiciaire
  domain: procedure
  minLevel: 6
  plain: Garantie provisoire inscrite, avec l'accord d'un juge, sur un bien que le débiteur reste libre de vendre.
  licence: Hypothèque ou nantissement pris à titre conservatoire sur un immeuble, un fonds de commerce ou des titres du débiteur. Le bien grevé demeure aliénable.
  articles: [cpce L531-1]
  contrasts: [saisie conservatoire]
  related: [mesure conservatoire, hypothèque judiciaire]
- headword: mainlevée
  domain: procedure
  minLevel: 5
  plain: Acte qui met fin à un blocage, par exemple sur un compte saisi.
  licence: Acte ou décision faisant cesser les effets d'une saisie, d'une opposition, d'une inscription ou d'une mesure de protection. Elle est volontaire ou judiciaire.
  related: [saisie, inscription hypothécaire]
- headword: adjudication
  domain: procedure
  minLevel: 5
  plain: Attribution d'un bien vendu aux enchères à la personne qui offre le plus.
  licence: Attribution d'un bien mis aux enchères au plus offrant, prononcée par un juge ou par celui qui dirige la vente. Elle emporte transfert de propriété.
  related: [surenchère, licitation, vente aux enchères]
- headword: sentence arbitrale
  domain: procedure
  minLevel: 5
  plain: Décision rendue par des juges privés que les adversaires ont eux-mêmes choisis.
  licence: Décision par laquelle des juges privés tranchent tout ou partie du litige qui leur est confié. Elle a autorité de chose jugée, mais son exécution forcée requiert l'exequatur.
  articles: [cpc 1484, cpc 1487]
  related: [arbitrage, exequatur]
- headword: tribunal arbitral
  domain: procedure
  minLevel: 5
  plain: Une ou plusieurs personnes privées choisies par des adversaires pour trancher leur conflit.
  licence: Juridiction privée tenant son pouvoir d'une convention des parties. En matière interne, elle siège en nombre impair ; elle dit le droit sans disposer de la contrainte.
  articles: [cpc 1451]
  related: [arbitrage, sentence arbitrale]
- headword: amiable composition
  domain: procedure
  minLevel: 6
  plain: Pouvoir donné à un arbitre de décider selon ce qui lui paraît juste, sans suivre strictement la loi.
  licence: Mission de statuer en équité confiée par les parties à un arbitre ou à un juge. Elle ne dispense de respecter ni l'ordre public ni la contradiction.
  articles: [cpc 1478]
  related: [équité, arbitrage]
- headword: arbitrabilité
  domain: procedure
  minLevel: 6
  plain: Fait qu'un conflit puisse légalement être confié à des juges privés.
  licence: Aptitude d'un litige à être tranché par une juridiction privée. Elle suppose des droits disponibles et fait défaut, notamment, pour l'état des personnes et le divorce.
  articles: [civ 2059, civ 2060]
  related: [arbitrage]
- headword: compromis
  domain: procedure
  minLevel: 5
  plain: Accord par lequel des personnes déjà en conflit décident de s'en remettre à un arbitre.
  licence: Convention soumettant à l'arbitrage un litige déjà né, dont elle doit déterminer l'objet. Elle peut être conclue même au cours d'une instance.
  otherSenses: [{ domain: contract, text: "Dans la pratique immobilière, nom donné à la promesse synallagmatique de vente." }]
  articles: [cpc 1442]
  contrasts: [clause compromissoire]
  related: [arbitrage]
- headword: juge d'appui
  domain: procedure
  minLevel: 6
  plain: Magistrat qui débloque un arbitrage, par exemple quand un camp refuse de désigner son arbitre.
  licence: Magistrat étatique réglant les difficultés de constitution ou de fonctionnement d'un tribunal arbitral, sans connaître du fond. Il s'agit en principe du président du tribunal judiciaire.
  articles: [cpc 1459]
  related: [tribunal arbitral]
- headword: principe compétence-compétence
  domain: procedure
  minLevel: 6
  plain: Règle qui laisse l'arbitre décider le premier s'il a le pouvoir de juger l'affaire.
  licence: Règle donnant à l'arbitre priorité pour statuer sur son propre pouvoir de juger. Le juge étatique doit s'effacer, sauf si l'arbitre n'est pas encore saisi et que la convention est manifestement nulle ou inapplicable.
  articles: [cpc 1448, cpc 1465]
  related: [clause compromissoire, tribunal arbitral]
